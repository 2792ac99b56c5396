import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createMemoryServices, type MemoryServices } from '@dev/memory/createMemoryServices';
import type { Project } from '@domain/project/types';

import { buildProjectRecord } from './buildProjectRecord';
import { App } from '../../App';

/** Launches the whole app, with a real store, on stored `projects`. */
export async function renderApp(projects: Project[] = [], services = createMemoryServices()) {
  for (const project of projects) {
    await services.keyValueStore.setItem(...buildProjectRecord(project));
  }
  render(<App services={services} />);
  await screen.findByText('Mazelet');
  return services;
}

/** Jest has no layout engine, so a `MeasuredView` is given its size. */
export async function layOutView(testID: string, width: number, height: number) {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(await screen.findByTestId(testID), 'layout', { nativeEvent: { layout } });
}

/** Launches the app and opens `project`. The canvas measures 1000 pt: one point per canvas unit. */
export async function renderEditor(project: Project, services?: MemoryServices) {
  const launchedServices = await renderApp([project], services);
  fireEvent.press(await screen.findByText(project.name));
  await layOutView('editor-preview', 1000, 1000);
  return launchedServices;
}

/** Launches the empty app and starts a drawing, on the same canvas as `renderEditor`. */
export async function renderBlankCanvas(services?: MemoryServices) {
  await renderApp([], services);
  await pressButton('Draw a shape');
  await layOutView('editor-preview', 1000, 1000);
}

export function readPenLines() {
  return screen.getByTestId('pen-lines', { includeHiddenElements: true }).props.d;
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
