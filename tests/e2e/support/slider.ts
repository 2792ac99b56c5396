import type { AppPage } from './AppPage';

const THUMB_SIZE = 20;

/** Returns the page position at `fraction`, from 0 to 1, of the slider's range. */
export async function getSliderPoint({ page }: AppPage, name: string, fraction: number) {
  const box = (await page.getByRole('slider', { name }).boundingBox())!;
  return {
    x: box.x + THUMB_SIZE / 2 + fraction * (box.width - THUMB_SIZE),
    y: box.y + box.height / 2,
  };
}

export async function tapSlider(app: AppPage, name: string, fraction: number) {
  const { x, y } = await getSliderPoint(app, name, fraction);
  await app.page.touchscreen.tap(x, y);
}
