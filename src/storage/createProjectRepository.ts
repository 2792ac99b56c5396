import createLimiter from 'p-limit';

import type { Project } from '@domain/project/types';
import type { KeyValueStore } from '@services/keyValueStore/KeyValueStore';

import { readRecord, writeRecord } from './records';
import { projectSchema } from './schemas';

const KEY_PREFIX = 'project:';

export type UnreadableProject = { id: string; reason: 'damaged' | 'newer' };

export type StoredProjects = { projects: Project[]; unreadableProjects: UnreadableProject[] };

/** Writes and deletions take effect in the order of the calls. */
export interface ProjectRepository {
  /** Rejects only when the list of keys cannot be read. */
  readAll(): Promise<StoredProjects>;
  /** Does nothing for a project that has been deleted. */
  write(project: Project): Promise<void>;
  delete(projectId: string): Promise<void>;
}

export function createProjectRepository(keyValueStore: KeyValueStore): ProjectRepository {
  const enqueue = createLimiter(1);
  const deletedIds = new Set<string>();

  return {
    async readAll() {
      const keys = (await keyValueStore.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
      const results = await Promise.all(
        keys.map(key => readRecord(keyValueStore, key, projectSchema))
      );

      const stored: StoredProjects = { projects: [], unreadableProjects: [] };
      results.forEach((result, index) => {
        const id = keys[index].slice(KEY_PREFIX.length);
        const reason = result.status === 'newer' ? 'newer' : 'damaged';
        if (result.status === 'valid' && result.value.id === id) stored.projects.push(result.value);
        else stored.unreadableProjects.push({ id, reason });
      });
      return stored;
    },

    write: project =>
      enqueue(async () => {
        if (deletedIds.has(project.id)) return;
        await writeRecord(keyValueStore, KEY_PREFIX + project.id, project);
      }),

    delete: projectId =>
      enqueue(async () => {
        await keyValueStore.removeItem(KEY_PREFIX + projectId);
        deletedIds.add(projectId);
      }),
  };
}
