import { screen } from '@testing-library/react-native';

import { buildProject } from '@tests/support/buildProject';
import { pressButton, renderEditor } from '@tests/support/renderApp';

jest.mock('@components/editor/maze/MazePreview', () => ({
  MazePreview: () => {
    throw new Error('render failed');
  },
}));

it('leads back to the Library after a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderEditor(buildProject());

  await pressButton('Back to my mazes');

  expect(await screen.findByRole('button', { name: 'New maze' })).toBeOnTheScreen();
});
