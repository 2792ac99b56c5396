import { selectLibraryProjects } from '@store/selectors/librarySelectors';
import { selectSaveFailure } from '@store/slices/autosaveSlice';
import { projectEdited, selectProject } from '@store/slices/projectsSlice';
import { saveAllProjects } from '@store/thunks/autosaveThunks';
import { deleteProject, startDrawing } from '@store/thunks/libraryThunks';
import { buildProject } from '@tests/support/buildProject';
import {
  blockNextCall,
  createLoadedStore,
  createStoredServices,
  readStoredRecord,
  STORAGE_FULL_ERROR,
} from '@tests/support/storage';

const HEART = buildProject({ id: 'heart', seed: 0 });

let services;
let store;

const editSeed = seed => store.dispatch(projectEdited('heart', { seed }));
const readStoredSeed = () => readStoredRecord(services, 'project:heart').seed;
const startDraft = () => store.dispatch(startDrawing(ordinal => `Maze ${ordinal}`));

beforeEach(async () => {
  jest.useFakeTimers();
  services = createStoredServices([HEART]);
  store = await createLoadedStore(services);
});

afterEach(() => jest.useRealTimers());

describe('an edit', () => {
  it('is saved after 1 s', async () => {
    editSeed(1);

    await jest.advanceTimersByTimeAsync(999);
    expect(readStoredSeed()).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(readStoredSeed()).toBe(1);
  });

  it('is not postponed by further edits', async () => {
    for (const seed of [1, 2, 3]) {
      editSeed(seed);
      await jest.advanceTimersByTimeAsync(400);
    }

    expect(readStoredSeed()).toBe(3);
  });

  it('shares one write with the edits of the same second', async () => {
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    [1, 2, 3].forEach(editSeed);
    await jest.runAllTimersAsync();

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('is saved when it is made during a write', async () => {
    const unblock = blockNextCall(services.keyValueStore, 'setItem');
    editSeed(1);
    await jest.advanceTimersByTimeAsync(1000);

    editSeed(2);
    unblock();
    await jest.runAllTimersAsync();

    expect(readStoredSeed()).toBe(2);
  });

  it('writes no thumbnail', async () => {
    editSeed(1);
    await jest.runAllTimersAsync();

    expect(services.documentFiles.files.size).toBe(0);
  });

  it('does not restore a project that is deleted before the save', async () => {
    editSeed(1);

    await store.dispatch(deleteProject('heart'));
    await jest.runAllTimersAsync();

    expect(services.keyValueStore.items.size).toBe(0);
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(STORAGE_FULL_ERROR);
    editSeed(1);
    await jest.runAllTimersAsync();
  });

  it('reports its cause', () => {
    expect(selectSaveFailure(store.getState())).toBe('storageFull');
  });

  it('keeps the edit in memory and the previous record in storage', () => {
    expect(selectProject(store.getState(), 'heart').seed).toBe(1);
    expect(readStoredSeed()).toBe(0);
  });

  it('is resolved by the next save', async () => {
    await store.dispatch(saveAllProjects());

    expect(readStoredSeed()).toBe(1);
    expect(selectSaveFailure(store.getState())).toBeUndefined();
  });

  it('is no longer reported once the project is deleted', async () => {
    await store.dispatch(deleteProject('heart'));

    expect(selectSaveFailure(store.getState())).toBeUndefined();
  });
});

describe('a new project', () => {
  it('is neither stored nor listed while it is blank', async () => {
    const id = startDraft();

    store.dispatch(projectEdited(id, { areaMode: 'lasso' }));
    await jest.runAllTimersAsync();

    expect(readStoredRecord(services, `project:${id}`)).toBeUndefined();
    expect(selectLibraryProjects(store.getState())).toEqual([HEART]);
  });

  it('is stored once it has a stroke', async () => {
    const id = startDraft();

    store.dispatch(projectEdited(id, { strokes: HEART.strokes }));
    await jest.runAllTimersAsync();

    expect(readStoredRecord(services, `project:${id}`).strokes).toEqual(HEART.strokes);
  });

  it('stays stored when it is cleared after a save', async () => {
    const id = startDraft();

    for (const strokes of [HEART.strokes, []]) {
      store.dispatch(projectEdited(id, { strokes }));
      await jest.runAllTimersAsync();
    }

    expect(readStoredRecord(services, `project:${id}`).strokes).toEqual([]);
  });
});
