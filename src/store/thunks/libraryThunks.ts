import { v4 as createUuid } from 'uuid';

import { createProject } from '@domain/project/createProject';
import { findCopyName, findUnusedName } from '@domain/project/projectName';
import type { Project } from '@domain/project/types';
import { getWriteFailure } from '@storage/getWriteFailure';
import {
  buildPhotoName,
  deleteFiles,
  deleteFilesOfProject,
  getExtension,
  listReferencedNames,
} from '@storage/projectFiles';
import { createSeed } from '@store/createSeed';
import { selectProjectNames } from '@store/selectors/librarySelectors';
import { selectRequiredProject } from '@store/selectors/selectRequiredProject';
import { noticeShown } from '@store/slices/noticeSlice';
import {
  draftStarted,
  projectAdded,
  projectDeleted,
  projectEdited,
  selectProject,
} from '@store/slices/projectsSlice';
import type { AppThunk, RootState } from '@store/types';

import { saveProject } from './autosaveThunks';

/** Returns a translated default name, such as "Maze 3". */
type NameFormatter = (ordinal: number) => string;

function createNextProject(
  state: RootState,
  formatName: NameFormatter,
  fields: Pick<Project, 'id' | 'photoUri'>
): Project {
  return createProject({
    ...fields,
    name: findUnusedName(selectProjectNames(state), formatName),
    createdAt: new Date().toISOString(),
    seed: createSeed(),
  });
}

/**
 * Stores a new project: first its files, then its record. When a write fails it removes the files,
 * shows a notice and resolves to false.
 */
function storeNewProject(
  project: Project,
  writeFiles: () => Promise<void>,
  operation: 'import' | 'duplicate'
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services, projectRepository }) => {
    try {
      await writeFiles();
      await projectRepository.write(project);
    } catch (error) {
      await deleteFiles(services.documentFiles, listReferencedNames(project));
      dispatch(noticeShown({ key: `library.failure.${operation}.${getWriteFailure(error)}` }));
      return false;
    }
    dispatch(projectAdded(project));
    return true;
  };
}

/** Adds a draft, which is stored once it has a stroke, and returns its id. */
export function startDrawing(formatName: NameFormatter): AppThunk<string> {
  return (dispatch, getState) => {
    const id = createUuid();
    dispatch(draftStarted(createNextProject(getState(), formatName, { id, photoUri: null })));
    return id;
  };
}

/** Resolves to the id of the new project, or to null when there is no photo or the import fails. */
export function importPhoto(
  source: 'pickPhoto' | 'recoverPickedPhoto',
  formatName: NameFormatter
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { services }) => {
    const photo = await services.photos[source]().catch(() => {
      dispatch(noticeShown({ key: 'library.failure.unreadablePhoto' }));
      return null;
    });
    if (photo === null) return null;

    const id = createUuid();
    const photoUri = buildPhotoName(id, photo.extension);
    const project = createNextProject(getState(), formatName, { id, photoUri });
    const writePhoto = (): Promise<void> => services.documentFiles.write(photoUri, photo.bytes);
    return (await dispatch(storeNewProject(project, writePhoto, 'import'))) ? id : null;
  };
}

/** Resolves to whether the copy was stored. `copyLabel` is the translated word for "copy". */
export function duplicateProject(projectId: string, copyLabel: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services: { documentFiles } }) => {
    const source = selectRequiredProject(getState(), projectId);
    const id = createUuid();
    const createdAt = new Date().toISOString();
    const copy: Project = {
      ...source,
      id,
      name: findCopyName(selectProjectNames(getState()), source.name, copyLabel),
      createdAt,
      updatedAt: createdAt,
      photoUri: source.photoUri && buildPhotoName(id, getExtension(source.photoUri)),
      thumbnailUri: '',
    };

    // When the source's photo is missing, so is the copy's, and the Editor reports it for both.
    const copyPhoto = async (): Promise<void> => {
      if (source.photoUri && copy.photoUri && documentFiles.getUri(source.photoUri)) {
        await documentFiles.copy(source.photoUri, copy.photoUri);
      }
    };
    return dispatch(storeNewProject(copy, copyPhoto, 'duplicate'));
  };
}

export function renameProject(projectId: string, name: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const trimmedName = name.trim();
    if (trimmedName === selectRequiredProject(getState(), projectId).name) return;
    dispatch(projectEdited(projectId, { name: trimmedName }));
    await dispatch(saveProject(projectId));
  };
}

/** Deletes the record before the files, so that a failure never leaves a project without them. */
export function deleteProject(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { documentFiles }, projectRepository }) => {
    try {
      await projectRepository.delete(projectId);
    } catch {
      dispatch(noticeShown({ key: 'library.failure.delete' }));
      return;
    }
    const project = selectProject(getState(), projectId);
    dispatch(projectDeleted(projectId));
    await (project
      ? deleteFiles(documentFiles, listReferencedNames(project))
      : deleteFilesOfProject(documentFiles, projectId));
  };
}
