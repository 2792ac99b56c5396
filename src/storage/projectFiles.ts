import { v4 as createUuid } from 'uuid';

import type { Project } from '@domain/project/types';
import type { FileStore } from '@services/files/FileStore';

import type { StoredProjects } from './createProjectRepository';

export function buildPhotoName(projectId: string, extension: string): string {
  return `${projectId}.photo.${extension}`;
}

export function getExtension(name: string): string {
  return name.slice(name.lastIndexOf('.') + 1);
}

function buildThumbnailPrefix({ id, updatedAt }: Project): string {
  return `${id}.thumbnail.${Date.parse(updatedAt)}.`;
}

/** Each name is new, so no image cache holds it and a failed write damages no referenced file. */
export function createThumbnailName(project: Project): string {
  return `${buildThumbnailPrefix(project)}${createUuid()}.svg`;
}

/** Tests whether the project has strokes, and a thumbnail that is missing or predates an edit. */
export function needsThumbnail(files: FileStore, project: Project): boolean {
  if (project.strokes.length === 0) return false;
  const isCurrent = project.thumbnailUri.startsWith(buildThumbnailPrefix(project));
  return !isCurrent || files.getUri(project.thumbnailUri) === null;
}

export function listReferencedNames({ photoUri, thumbnailUri }: Project): string[] {
  return [photoUri ?? '', thumbnailUri].filter(name => name !== '');
}

/** Never rejects: a file that remains is an orphan, and the next launch deletes it. */
export async function deleteFiles(files: FileStore, names: string[]): Promise<void> {
  await Promise.allSettled(names.map(name => files.delete(name)));
}

/** Never rejects, like `deleteFiles`. */
export async function deleteMatchingFiles(
  files: FileStore,
  isMatch: (name: string) => boolean
): Promise<void> {
  const names = await files.listNames().catch(() => []);
  await deleteFiles(files, names.filter(isMatch));
}

/** Deletes the files that are named after `projectId`, which needs no readable record. */
export function deleteFilesOfProject(files: FileStore, projectId: string): Promise<void> {
  return deleteMatchingFiles(files, name => name.startsWith(`${projectId}.`));
}

/** Deletes the files that no project references. An unreadable record might reference any file. */
export async function deleteOrphanFiles(
  files: FileStore,
  { projects, unreadableProjects }: StoredProjects
): Promise<void> {
  if (unreadableProjects.length > 0) return;
  const referencedNames = new Set(projects.flatMap(listReferencedNames));
  await deleteMatchingFiles(files, name => !referencedNames.has(name));
}
