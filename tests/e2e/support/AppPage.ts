import type { Page } from '@playwright/test';

import type { Point } from '@domain/geometry/types';
import type { Project } from '@domain/project/types';
import { buildProjectRecord } from '@tests/support/buildProjectRecord';
import { HEART_POINTS } from '@tests/support/shapes';

import type { Touchscreen } from './Touchscreen';

/** The steps that many end-to-end tests share. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly touch: Touchscreen
  ) {}

  /** `query` chooses the outcomes of the fakes, such as `?ad=skipped`. */
  async launch(query = '') {
    await this.page.goto(`/${query}`);
    await this.page.waitForFunction(() => window.mazeletDev !== undefined);
  }

  /** Stores `records` and launches again, so the app finds them as it would after a restart. */
  async launchWithRecords(records: [string, string][], query = '') {
    await this.launch(query);
    await this.page.evaluate(async entries => {
      for (const [key, value] of entries) await window.mazeletDev.keyValueStore.setItem(key, value);
    }, records);
    await this.launch(query);
  }

  async openProject(project: Project, query = '') {
    await this.launchWithRecords([buildProjectRecord(project)], query);
    await this.page.getByText(project.name, { exact: true }).tap();
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tapButton(name: string) {
    await this.getButton(name).tap();
  }

  async choose(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).tap();
  }

  /** Returns a visible Svg root. A covered screen keeps its own, hidden. */
  getLayer(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** Converts points in the content units of an Svg root to page pixels. */
  toPagePoints(layerTestId: string, points: Point[]) {
    return this.getLayer(layerTestId).evaluate((svg: SVGSVGElement, contentPoints) => {
      const box = svg.getBoundingClientRect();
      const view = svg.viewBox.baseVal;
      return contentPoints.map(({ x, y }) => ({
        x: box.x + ((x - view.x) / view.width) * box.width,
        y: box.y + ((y - view.y) / view.height) * box.height,
      }));
    }, points);
  }

  /** Draws through `points`, in canvas units, with one finger. */
  async draw(points: Point[]) {
    await this.touch.drag(await this.toPagePoints('live-stroke', points));
  }

  /** From the empty Library to the Maze step. */
  async createHeartMaze() {
    await this.tapButton('Draw a shape');
    await this.draw(HEART_POINTS);
    await this.tapButton('Next');
    await this.getLayer('maze-walls').waitFor();
  }

  readPathData(layerTestId: string) {
    return this.getLayer(layerTestId)
      .locator('path')
      .evaluateAll(paths => paths.map(path => path.getAttribute('d') ?? ''));
  }
}
