import { File, Paths } from 'expo-file-system';

import { createDeviceFileStore } from '@services/files/createDeviceFileStore';

// jest-expo backs expo-file-system with an in-memory file system.
let store;
let directoryIndex = 0;

beforeEach(() => {
  store = createDeviceFileStore(Paths.cache, `store-${directoryIndex++}`);
});

it('lists nothing before the directory exists', async () => {
  expect(await store.listNames()).toEqual([]);
});

it('reads written bytes as base64', async () => {
  await store.write('a.png', Uint8Array.of(1, 2, 3));
  expect(await store.readBase64('a.png')).toBe('AQID');
});

it.each(['My maze.pdf', '#1 100%.pdf', '%20.pdf', 'たんじょうび🎂.pdf', 'Zoë [a^b].pdf'])(
  'lists %s under the name it was written with',
  async name => {
    await store.write(name, 'content');
    expect(await store.listNames()).toEqual([name]);
  }
);

it('escapes the characters that java.net.URI rejects', async () => {
  await store.write('[a^b|c].pdf', 'content');
  expect(store.getUri('[a^b|c].pdf')).toMatch(/\/%5Ba%5Eb%7Cc%5D\.pdf$/);
});

it('has no URI for a missing file', () => {
  expect(store.getUri('missing.jpg')).toBeNull();
});

it('keeps a copy when the source is deleted', async () => {
  await store.write('a.jpg', 'content');
  await store.copy('a.jpg', 'b.jpg');
  await store.delete('a.jpg');
  expect(await store.listNames()).toEqual(['b.jpg']);
});

it('rejects a copy of a missing file', async () => {
  await expect(store.copy('missing.jpg', 'b.jpg')).rejects.toThrow();
});

it('resolves when deleting a missing file', async () => {
  await expect(store.delete('missing.jpg')).resolves.toBeUndefined();
});

it('writes after the system has deleted the directory', async () => {
  await store.write('a.pdf', 'content');
  store.getFile('a.pdf').parentDirectory.delete();
  await store.write('b.pdf', 'content');
  expect(await store.listNames()).toEqual(['b.pdf']);
});

it('replaces a file of the same name on a move', async () => {
  const source = new File(Paths.cache, 'source.pdf');
  source.write('new');
  await store.write('a.pdf', 'old');
  await store.moveFrom(source.uri, 'a.pdf');
  expect(await store.getFile('a.pdf').text()).toBe('new');
});
