import type { Page } from '@playwright/test';

import { sizes } from '@styles/tokens';

import { expect, test } from './support/test';
import { playScene } from '../../scripts/screenshots/playScene';
import { SCENES } from '../../scripts/screenshots/scenes';

const SCENE_NAMES = ['library', 'shape', 'shape-tools', 'maze', 'play', 'export', 'settings'];
const CONTROL_ROLES = ['button', 'radio', 'slider', 'switch', 'tab', 'textbox'];

/** Lists every visible element that takes focus or has the role of a control. */
function listControls(page: Page) {
  const selector = [...CONTROL_ROLES.map(role => `[role="${role}"]`), 'input', '[tabindex="0"]'];
  return page
    .locator(selector.join())
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(element => element.closest('[aria-hidden="true"]') === null)
        .map(element => ({
          role: element.role ?? (element.tagName === 'INPUT' ? 'textbox' : null),
          name: element.ariaLabel ?? element.innerText,
          width: element.offsetWidth,
          height: element.offsetHeight,
        }))
    );
}

function isAccessible({ role, name, width, height }) {
  return (
    CONTROL_ROLES.includes(role) && name !== '' && Math.min(width, height) >= sizes.touchTarget
  );
}

test.use({ viewport: { width: 360, height: 640 } });

for (const scene of SCENES.filter(({ name }) => SCENE_NAMES.includes(name))) {
  test(`every control in ${scene.name} has a role, a name and a 48 pt target`, async ({ app }) => {
    await playScene(scene, app, 'en', async stateName => {
      const controls = await listControls(app.page);

      expect(controls, stateName).not.toEqual([]);
      expect
        .soft(
          controls.filter(control => !isAccessible(control)),
          stateName
        )
        .toEqual([]);
    });
  });
}
