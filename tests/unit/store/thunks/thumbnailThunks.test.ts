import { selectSaveFailure } from '@store/slices/autosaveSlice';
import { projectEdited } from '@store/slices/projectsSlice';
import { deleteProject } from '@store/thunks/libraryThunks';
import { refreshThumbnail } from '@store/thunks/thumbnailThunks';
import { canvasColors } from '@styles/palettes';
import { buildProject } from '@tests/support/buildProject';
import { buildPenStroke, HEART_POINTS } from '@tests/support/shapes';
import {
  blockNextCall,
  createLoadedStore,
  createStoredServices,
  readStoredRecord,
  STORAGE_FULL_ERROR,
} from '@tests/support/storage';

const HEART = buildProject({ id: 'heart', settings: { wallColor: '#BE185D' } });

let services;
let store;

const readHeart = () => readStoredRecord(services, 'project:heart');
const readThumbnail = () => services.documentFiles.files.get(readHeart().thumbnailUri);

async function refreshHeart(signal = new AbortController().signal) {
  void store.dispatch(refreshThumbnail('heart', signal));
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
  services = createStoredServices([HEART]);
  store = await createLoadedStore(services);
});

afterEach(() => jest.useRealTimers());

it('writes the maze as an SVG file that the record references', async () => {
  await refreshHeart();

  expect(readThumbnail()).toMatch(/^<svg .*stroke="#BE185D"/);
});

it('draws the strokes of a project that has no maze', async () => {
  store.dispatch(projectEdited('heart', { strokes: [buildPenStroke(HEART_POINTS.slice(0, 30))] }));

  await refreshHeart();

  expect(readThumbnail()).toContain(`stroke="${canvasColors.line}"`);
});

it('does not change updatedAt', async () => {
  await refreshHeart();

  expect(readHeart().updatedAt).toBe(HEART.updatedAt);
});

it('keeps a thumbnail that is current', async () => {
  await refreshHeart();
  const { thumbnailUri } = readHeart();

  await refreshHeart();

  expect(readHeart().thumbnailUri).toBe(thumbnailUri);
});

it('replaces the file under a new name after an edit', async () => {
  await refreshHeart();
  const previousName = readHeart().thumbnailUri;
  store.dispatch(projectEdited('heart', { seed: 1 }));

  await refreshHeart();

  expect(readHeart().thumbnailUri).not.toBe(previousName);
  expect(await services.documentFiles.listNames()).toEqual([readHeart().thumbnailUri]);
});

it('rebuilds a missing file', async () => {
  await refreshHeart();
  const expected = readThumbnail();
  services.documentFiles.files.clear();

  await refreshHeart();

  expect(readThumbnail()).toBe(expected);
});

it('skips a request that was withdrawn', async () => {
  const controller = new AbortController();

  const refresh = refreshHeart(controller.signal);
  controller.abort();
  await refresh;

  expect(services.documentFiles.files.size).toBe(0);
});

it('leaves nothing of a project that is deleted during the write', async () => {
  const unblock = blockNextCall(services.documentFiles, 'write');
  await refreshHeart();

  await store.dispatch(deleteProject('heart'));
  unblock();
  await jest.runAllTimersAsync();

  expect([services.keyValueStore.items.size, services.documentFiles.files.size]).toEqual([0, 0]);
});

it('leaves the project as it was when the file cannot be written', async () => {
  jest.spyOn(services.documentFiles, 'write').mockRejectedValue(STORAGE_FULL_ERROR);

  await refreshHeart();

  expect(readHeart()).toMatchObject(HEART);
  expect(selectSaveFailure(store.getState())).toBeUndefined();
});
