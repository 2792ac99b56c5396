import { findCopyName, findNameError, findUnusedName } from '@domain/project/projectName';

describe('findNameError', () => {
  it.each([
    ['only whitespace', ' \t ', 'empty'],
    ['one character', 'A', null],
    ['60 characters between spaces', ` ${'a'.repeat(60)} `, null],
    ['60 emoji', '🐱'.repeat(60), null],
    ['61 characters', 'a'.repeat(61), 'tooLong'],
  ])('checks a name of %s', (_description, name, expected) => {
    expect(findNameError(name)).toBe(expected);
  });
});

describe('findUnusedName', () => {
  it('takes the lowest free ordinal', () => {
    expect(findUnusedName(['Maze 1', 'Maze 3'], ordinal => `Maze ${ordinal}`)).toBe('Maze 2');
  });
});

describe('findCopyName', () => {
  it('labels the first copy without a number', () => {
    expect(findCopyName(['Fish'], 'Fish', 'copy')).toBe('Fish (copy)');
  });

  it('numbers later copies', () => {
    expect(findCopyName(['Fish', 'Fish (copy)'], 'Fish', 'copy')).toBe('Fish (copy 2)');
  });

  it('shortens a long name by whole characters', () => {
    expect(findCopyName([], '🐱'.repeat(60), 'copy')).toBe(`${'🐱'.repeat(53)} (copy)`);
  });
});
