import type { CDPSession, Page } from '@playwright/test';

import type { Point } from '@domain/geometry/types';

/** Chromium treats a fast lift as a fling, and swallows the next tap to stop it. */
const REST_BEFORE_LIFT_MS = 150;
const PINCH_STEP_COUNT = 8;

/** Real touch input, through the Chrome DevTools Protocol. Positions are in page pixels. */
export class Touchscreen {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession
  ) {}

  /** `points` lists every finger that is down; its index is the finger's id. */
  async send(type: 'touchStart' | 'touchMove' | 'touchCancel', points: Point[]) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async lift() {
    await this.page.waitForTimeout(REST_BEFORE_LIFT_MS);
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Touches the first point and moves through the rest, without lifting. */
  async slide([first, ...rest]: Point[]) {
    await this.send('touchStart', [first]);
    for (const point of rest) await this.send('touchMove', [point]);
  }

  async drag(points: Point[]) {
    await this.slide(points);
    await this.lift();
  }

  async pinch(center: Point, startDistance: number, endDistance: number) {
    const getFingers = (distance: number) =>
      [-0.5, 0.5].map(side => ({ x: center.x + side * distance, y: center.y }));
    await this.send('touchStart', getFingers(startDistance));
    for (let step = 1; step <= PINCH_STEP_COUNT; step++) {
      const distance = startDistance + ((endDistance - startDistance) * step) / PINCH_STEP_COUNT;
      await this.send('touchMove', getFingers(distance));
    }
    await this.lift();
  }
}
