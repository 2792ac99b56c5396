import type { Project } from '@domain/project/types';

/** Returns the key and the value under which the app stores `project`. */
export function buildProjectRecord(project: Project): [string, string] {
  return [`project:${project.id}`, JSON.stringify({ schemaVersion: 1, ...project })];
}
