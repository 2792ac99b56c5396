import { buildCirclePoints, buildRectPoints, HEART_POINTS } from '@tests/support/shapes';

import { importPhoto } from '../importPhoto';
import type { Scene } from '../types';

export const SHAPE_SCENES: Scene[] = [
  {
    name: 'shape',
    states: {
      'empty-library': driver => driver.waitForText('library.empty.title'),
      blank: driver => driver.tap('library.drawShape'),
      open: ({ app }) => app.draw(HEART_POINTS.slice(0, 40)),
      ready: async driver => {
        await driver.tap('editor.shape.clear');
        await driver.app.draw(HEART_POINTS);
      },
      dropped: ({ app }) => app.draw(buildCirclePoints(850, 850, 80)),
      connected: driver => driver.tap('editor.hint.connect'),
      'rectangle-prompt': driver => driver.tap('editor.shape.areas.rect'),
      'rectangle-small': ({ app }) => app.draw(buildRectPoints(300, 300, 200, 200).slice(0, 3)),
      'lasso-prompt': driver => driver.tap('editor.shape.areas.lasso'),
      lasso: ({ app }) => app.draw(buildCirclePoints(380, 420, 320)),
      'too-small': async driver => {
        await driver.tap('editor.shape.areas.whole', 'editor.shape.clear');
        await driver.app.draw(buildCirclePoints(500, 500, 90));
      },
      brush: driver => driver.tap('editor.shape.tools.brush'),
    },
  },
  {
    name: 'shape-tools',
    states: {
      shapes: driver => driver.tap('library.drawShape', 'editor.shape.tools.shapes'),
      'name-empty': driver => driver.tap('shapeTools.shapes.names.cat', 'editor.shape.tools.name'),
      'name-too-long': driver => driver.getControl('shapeTools.name.label').fill('Emma'.repeat(9)),
      'name-missing': driver => driver.getControl('shapeTools.name.label').fill('さくら'),
      'name-valid': driver => driver.getControl('shapeTools.name.label').fill('Emma'),
      'name-applied': driver => driver.tap('shapeTools.name.apply'),
      'shapes-replacing': driver => driver.tap('editor.shape.tools.shapes'),
    },
  },
  {
    name: 'shape-photo',
    states: {
      blank: importPhoto,
      'font-failed': async driver => {
        await driver.page.evaluate(() => {
          window.mazeletDev.fonts.readBuffer = () => Promise.reject(new Error());
        });
        await driver.tap('editor.shape.tools.name');
      },
      traced: async driver => {
        await driver.tap('common.close', 'editor.trace.action');
        await driver.waitForText('editor.hint.ready');
      },
      replace: driver => driver.tap('editor.shape.tools.trace'),
      'maze-background': driver =>
        driver.tap(
          'common.cancel',
          'editor.shape.next',
          'editor.maze.tabs.background',
          'editor.style.backgrounds.photo'
        ),
      tracing: async driver => {
        await driver.page.evaluate(() => {
          window.mazeletDev.photos.readPixels = () => new Promise(() => {});
        });
        await driver.tap('common.back', 'editor.shape.tools.trace', 'editor.trace.action');
      },
    },
  },
];
