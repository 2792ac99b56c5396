import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryServices } from '@dev/memory/createMemoryServices';
import { buildProject } from '@tests/support/buildProject';
import { pressButton, renderEditor } from '@tests/support/renderApp';

export const FREE_STATUS = 'Free export available today';
export const AD_STATUS = 'Watch a short ad to export';

export async function openSheet() {
  await pressButton('Export');
  await screen.findByRole('button', { name: 'Print' });
}

export async function renderSheet(project = buildProject(), services = createMemoryServices()) {
  await renderEditor(project, services);
  await openSheet();
  return services;
}

export async function closeSheet() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)!);
  await screen.findByRole('button', { name: 'Export' });
}

export function choose(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

export async function printMaze() {
  await pressButton('Print');
  await screen.findByText('Sent to print.');
}
