import { getWriteFailure } from '@storage/getWriteFailure';

it.each([
  'database or disk is full (code 13 SQLITE_FULL)',
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Speicher voll"',
  'You can’t save the file “a.jpg” because the volume “User” is out of space.',
])('recognizes full storage in "%s"', message => {
  expect(getWriteFailure(new Error(message))).toBe('storageFull');
});

it('reports any other error as unknown', () => {
  expect(getWriteFailure(new Error('Permission denied'))).toBe('unknown');
});
