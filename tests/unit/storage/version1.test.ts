// A failure here means that records on users' devices would open differently, or not at all.
import { createHash } from 'node:crypto';

import { createMemoryKeyValueStore } from '@dev/memory/createMemoryKeyValueStore';
import { createAppRecordRepository } from '@storage/createAppRecordRepository';
import { createProjectRepository } from '@storage/createProjectRepository';
import { selectMaze } from '@store/selectors/mazeSelectors';
import entitlement from '@tests/fixtures/v1/entitlement.json';
import exportLedger from '@tests/fixtures/v1/exportLedger.json';
import preferences from '@tests/fixtures/v1/preferences.json';
import brushProject from '@tests/fixtures/v1/project-brush.json';
import drawnProject from '@tests/fixtures/v1/project-drawn.json';
import photoProject from '@tests/fixtures/v1/project-photo.json';

function createStoreWithRecord(key, record) {
  const keyValueStore = createMemoryKeyValueStore();
  keyValueStore.items.set(key, JSON.stringify(record));
  return keyValueStore;
}

async function readProject(record) {
  const keyValueStore = createStoreWithRecord(`project:${record.id}`, record);
  return (await createProjectRepository(keyValueStore).readAll()).projects[0];
}

function summarizeMaze({ cellCount, start, goal, mask, walls }) {
  const cells = mask.map((isInside, index) => (isInside ? walls[index].toString(16) : '.'));
  const wallHash = createHash('sha256').update(cells.join('')).digest('hex').slice(0, 16);
  return { cellCount, start: [start.col, start.row], goal: [goal.col, goal.row], wallHash };
}

it.each([
  [
    'two joined pen strokes',
    drawnProject,
    { cellCount: 946, start: [4, 19], goal: [45, 16], wallHash: 'ac87bb3bee13608f' },
  ],
  [
    'a photo, a hole, a lasso and dragged markers',
    photoProject,
    { cellCount: 3061, start: [15, 15], goal: [50, 55], wallHash: '83aaf5039464d88e' },
  ],
  [
    'brush and eraser strokes, a rectangle and corridors',
    brushProject,
    { cellCount: 858, start: [8, 16], goal: [13, 56], wallHash: 'f1a45b94900c18c5' },
  ],
])('opens a project with %s as the same maze', async (_description, record, expected) => {
  expect(summarizeMaze(selectMaze(await readProject(record)))).toEqual(expected);
});

it.each([drawnProject, photoProject, brushProject])('reads every field of $name', async record => {
  expect({ schemaVersion: 1, ...(await readProject(record)) }).toEqual(record);
});

it.each(Object.entries({ preferences, exportLedger, entitlement }))(
  'reads every field of the %s record',
  async (key, record) => {
    const records = await createAppRecordRepository(createStoreWithRecord(key, record)).readAll();

    expect({ schemaVersion: 1, ...records[key] }).toEqual(record);
  }
);
