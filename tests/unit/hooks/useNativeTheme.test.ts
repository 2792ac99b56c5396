import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@tests/support/renderApp';

it('passes the chosen theme on to the system', async () => {
  const { appearance } = await renderApp();
  await pressButton('Open menu');
  await pressButton('Settings');
  await pressButton(/^Theme/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(appearance.theme).toBe('dark');
});
