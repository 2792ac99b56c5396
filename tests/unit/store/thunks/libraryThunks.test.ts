import { selectLibraryItems } from '@store/selectors/librarySelectors';
import { selectNotice } from '@store/slices/noticeSlice';
import { selectProject } from '@store/slices/projectsSlice';
import { deleteProject, duplicateProject, importPhoto } from '@store/thunks/libraryThunks';
import {
  buildPhotoProject,
  createLoadedStore,
  createStoredServices,
  PHOTO_BYTES,
  readStoredRecord,
  STORAGE_FULL_ERROR,
} from '@tests/support/storage';

const CAT = buildPhotoProject();

let services;
let store;

const pickPhoto = () => store.dispatch(importPhoto('pickPhoto', ordinal => `Maze ${ordinal}`));
const duplicateCat = () => store.dispatch(duplicateProject('cat', 'copy'));
const listItems = () => selectLibraryItems(store.getState());
const getNoticeKey = () => selectNotice(store.getState())?.key;

function expectOnlyCat() {
  expect(listItems()).toEqual([CAT]);
  expect([...services.keyValueStore.items.keys()]).toEqual(['project:cat']);
  expect([...services.documentFiles.files]).toEqual([[CAT.photoUri, PHOTO_BYTES]]);
}

beforeEach(async () => {
  services = createStoredServices([CAT]);
  store = await createLoadedStore(services);
});

describe('importPhoto', () => {
  it('stores the project and its photo at once', async () => {
    const id = await pickPhoto();

    const { photoUri } = readStoredRecord(services, `project:${id}`);
    expect(services.documentFiles.files.get(photoUri)).toBe(services.photos.pickedPhoto.bytes);
  });

  it('gives each project a different name', async () => {
    const ids = [await pickPhoto(), await pickPhoto()];

    expect(ids.map(id => selectProject(store.getState(), id).name)).toEqual(['Maze 1', 'Maze 2']);
  });

  it('leaves nothing and says nothing when the picker is cancelled', async () => {
    services.photos.pickedPhoto = null;

    await pickPhoto();

    expectOnlyCat();
    expect(getNoticeKey()).toBeUndefined();
  });

  it('removes a photo that was only partly written', async () => {
    jest.spyOn(services.documentFiles, 'write').mockImplementation(async name => {
      services.documentFiles.files.set(name, Uint8Array.of(0xff));
      throw STORAGE_FULL_ERROR;
    });

    await pickPhoto();

    expectOnlyCat();
    expect(getNoticeKey()).toBe('library.failure.import.storageFull');
  });

  it('removes the photo when the record cannot be written', async () => {
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('I/O error'));

    await pickPhoto();

    expectOnlyCat();
    expect(getNoticeKey()).toBe('library.failure.import.unknown');
  });
});

describe('duplicateProject', () => {
  it('stores a copy with the same drawing, settings and seed', async () => {
    await duplicateCat();

    const { strokes, settings, seed } = CAT;
    const copy = readStoredRecord(services, `project:${listItems()[0].id}`);
    expect(copy).toMatchObject({ name: 'Cat (copy)', strokes, settings, seed });
  });

  it('gives the copy a photo that outlasts the original', async () => {
    await duplicateCat();

    await store.dispatch(deleteProject('cat'));

    expect([...services.documentFiles.files]).toEqual([[listItems()[0].photoUri, PHOTO_BYTES]]);
  });

  it('copies a project whose photo is missing', async () => {
    services.documentFiles.files.clear();

    await duplicateCat();

    expect(listItems()).toHaveLength(2);
  });

  it.each([
    ['documentFiles', 'copy'],
    ['keyValueStore', 'setItem'],
  ])('leaves nothing when %s.%s fails', async (serviceName, methodName) => {
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(STORAGE_FULL_ERROR);

    await duplicateCat();

    expectOnlyCat();
    expect(getNoticeKey()).toBe('library.failure.duplicate.storageFull');
  });
});

describe('deleteProject', () => {
  it('removes the record, the photo and the thumbnail', async () => {
    services = createStoredServices([buildPhotoProject({ thumbnailUri: 'cat.svg' })]);
    services.documentFiles.files.set('cat.svg', '');
    store = await createLoadedStore(services);

    await store.dispatch(deleteProject('cat'));

    expect([services.keyValueStore.items.size, services.documentFiles.files.size]).toEqual([0, 0]);
  });

  it('keeps the project whole when its record cannot be removed', async () => {
    jest.spyOn(services.keyValueStore, 'removeItem').mockRejectedValue(new Error('I/O error'));

    await store.dispatch(deleteProject('cat'));

    expectOnlyCat();
    expect(getNoticeKey()).toBe('library.failure.delete');
  });

  it('leaves a file that it cannot delete to the next launch', async () => {
    jest.spyOn(services.documentFiles, 'delete').mockRejectedValueOnce(new Error('I/O error'));
    await store.dispatch(deleteProject('cat'));
    expect(services.documentFiles.files.size).toBe(1);

    await createLoadedStore(services);

    expect(services.documentFiles.files.size).toBe(0);
  });

  it('removes an unreadable record and the files that are named after it', async () => {
    services.keyValueStore.items.set('project:ca', '{');
    services.documentFiles.files.set('ca.photo.jpg', PHOTO_BYTES);
    store = await createLoadedStore(services);

    await store.dispatch(deleteProject('ca'));

    expectOnlyCat();
  });
});
