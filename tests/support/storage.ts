import { createMemoryServices } from '@dev/memory/createMemoryServices';
import type { Project } from '@domain/project/types';
import { createAppStore } from '@store/createAppStore';
import { loadProjects } from '@store/thunks/launchThunks';

import { buildProject } from './buildProject';
import { buildProjectRecord } from './buildProjectRecord';

export const STORAGE_FULL_ERROR = new Error('database or disk is full (code 13 SQLITE_FULL)');

export const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

export function buildPhotoProject(overrides: Partial<Project> = {}) {
  return buildProject({ id: 'cat', name: 'Cat', photoUri: 'cat.photo.jpg', ...overrides });
}

/** Services that hold the record of each project, and its photo. */
export function createStoredServices(projects: Project[]) {
  const services = createMemoryServices();
  for (const project of projects) {
    services.keyValueStore.items.set(...buildProjectRecord(project));
    if (project.photoUri) services.documentFiles.files.set(project.photoUri, PHOTO_BYTES);
  }
  return services;
}

/** The app's real store, after it has loaded the projects in `services`. */
export async function createLoadedStore(services) {
  const store = createAppStore(services);
  await store.dispatch(loadProjects());
  return store;
}

export function readStoredRecord(services, key: string) {
  const text = services.keyValueStore.items.get(key);
  return text === undefined ? undefined : JSON.parse(text);
}

/** Blocks the next call of an async method until the returned function is called. */
export function blockNextCall(target, methodName: string) {
  const method = target[methodName];
  let unblock;
  const unblocked = new Promise(resolve => (unblock = resolve));
  jest.spyOn(target, methodName).mockImplementationOnce(async (...args) => {
    await unblocked;
    return method(...args);
  });
  return unblock;
}
