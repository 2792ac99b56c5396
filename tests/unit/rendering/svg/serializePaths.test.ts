import { serializePaths } from '@rendering/svg/serializePaths';

it('writes properties as hyphenated attributes', () => {
  expect(serializePaths([{ d: 'M0 0h1', fill: 'none', strokeWidth: 2 }])).toBe(
    '<path d="M0 0h1" fill="none" stroke-width="2"/>'
  );
});
