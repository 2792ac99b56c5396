import { createProjectRepository } from '@storage/createProjectRepository';
import { buildProject } from '@tests/support/buildProject';
import { buildProjectRecord } from '@tests/support/buildProjectRecord';
import { buildPenStroke } from '@tests/support/shapes';
import { blockNextCall, createStoredServices, readStoredRecord } from '@tests/support/storage';

const HEART = buildProject({ id: 'heart' });

function setUpRepository() {
  const services = createStoredServices([HEART]);
  return { ...services, repository: createProjectRepository(services.keyValueStore) };
}

function serializeOther(overrides) {
  return buildProjectRecord(buildProject({ id: 'other', ...overrides }))[1];
}

describe('reading', () => {
  it('ignores keys that are not projects', async () => {
    const { repository, keyValueStore } = setUpRepository();
    keyValueStore.items.set('preferences', '{}');

    expect(await repository.readAll()).toEqual({ projects: [HEART], unreadableProjects: [] });
  });

  it.each([
    ['truncated JSON', serializeOther({}).slice(0, 200)],
    ['JSON null', 'null'],
    ['no version', serializeOther({ schemaVersion: undefined })],
    ['the id of another key', serializeOther({ id: 'heart' })],
    ['a blank name', serializeOther({ name: ' ' })],
    ['a stroke without points', serializeOther({ strokes: [buildPenStroke([])] })],
    ['a null point', serializeOther({ strokes: [buildPenStroke([null])] })],
    ['a text coordinate', serializeOther({ strokes: [buildPenStroke([{ x: '1', y: 2 }])] })],
    ['a cell size of 0', serializeOther({ settings: { cellSize: 0 } })],
    ['markup in a colour', serializeOther({ settings: { wallColor: '"/><g' } })],
    ['a path as its photo', serializeOther({ photoUri: '../a.jpg' })],
  ])('reports a record with %s as damaged and reads the rest', async (_description, text) => {
    const { repository, keyValueStore } = setUpRepository();
    keyValueStore.items.set('project:other', text);

    expect(await repository.readAll()).toEqual({
      projects: [HEART],
      unreadableProjects: [{ id: 'other', reason: 'damaged' }],
    });
  });

  it('reports a record of a later version as newer', async () => {
    const { repository, keyValueStore } = setUpRepository();
    keyValueStore.items.set('project:other', serializeOther({ schemaVersion: 2 }));

    const { unreadableProjects } = await repository.readAll();

    expect(unreadableProjects).toEqual([{ id: 'other', reason: 'newer' }]);
  });

  it('reads the rest when the read of one row rejects', async () => {
    const { repository, keyValueStore } = setUpRepository();
    keyValueStore.items.set('project:other', serializeOther({}));
    jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

    const { projects } = await repository.readAll();

    expect(projects.map(({ id }) => id)).toEqual(['other']);
  });
});

describe('writing', () => {
  it('does not let a write overtake a slower one', async () => {
    const services = setUpRepository();
    const unblock = blockNextCall(services.keyValueStore, 'setItem');

    const writes = [1, 2].map(seed => services.repository.write({ ...HEART, seed }));
    setTimeout(unblock);
    await Promise.all(writes);

    expect(readStoredRecord(services, 'project:heart').seed).toBe(2);
  });

  it('does not restore a project with a write that began before its deletion', async () => {
    const { repository, keyValueStore } = setUpRepository();
    setTimeout(blockNextCall(keyValueStore, 'setItem'));

    await Promise.all([repository.write(HEART), repository.delete('heart')]);

    expect(keyValueStore.items.size).toBe(0);
  });

  it('does not restore a project with a write that follows its deletion', async () => {
    const { repository, keyValueStore } = setUpRepository();

    await Promise.all([repository.delete('heart'), repository.write(HEART)]);

    expect(keyValueStore.items.size).toBe(0);
  });

  it('still writes a project whose deletion failed', async () => {
    const services = setUpRepository();
    jest.spyOn(services.keyValueStore, 'removeItem').mockRejectedValue(new Error('I/O error'));
    await expect(services.repository.delete('heart')).rejects.toThrow('I/O error');

    await services.repository.write({ ...HEART, seed: 2 });

    expect(readStoredRecord(services, 'project:heart').seed).toBe(2);
  });

  it('keeps a project at the point limit under half of the 2 MB row limit', async () => {
    const { repository, keyValueStore } = setUpRepository();
    const strokes = Array(20_000 / 2).fill(buildPenStroke(Array(2).fill({ x: 999.9, y: 999.9 })));

    await repository.write({ ...HEART, strokes });

    expect(keyValueStore.items.get('project:heart').length).toBeLessThan(2 ** 20);
  });
});
