import { formatLedgerDay } from '@domain/export/exportAccess';
import { buildProjectRecord } from '@tests/support/buildProjectRecord';

import type { SceneDriver } from '../SceneDriver';
import type { Scene } from '../types';

const PAGE_DELAY_MS = 150;

async function openSheet(driver: SceneDriver): Promise<void> {
  await driver.tapText('For Grandma');
  await driver.tap('editor.maze.export');
}

export const EXPORT_SCENES: Scene[] = [
  {
    name: 'export',
    buildRecords: ([sample]) => [buildProjectRecord(sample)],
    states: {
      free: openSheet,
      'class-set': async driver => {
        await driver.tap('export.contents.puzzleAndSolution', 'export.nameLine');
        await driver.getControl('export.classSet.label').fill('24');
      },
      files: async driver => {
        await driver.tapText('PNG');
        await driver.tap('export.actions.share');
        await driver.waitForText('export.delivery.shareSolution');
      },
    },
  },
  {
    name: 'export-ad',
    buildRecords: ([sample]) => [
      buildProjectRecord(sample),
      [
        'exportLedger',
        JSON.stringify({ schemaVersion: 1, day: formatLedgerDay(Date.now()), exportsToday: 1 }),
      ],
    ],
    states: {
      required: openSheet,
      playing: async driver => {
        await driver.tap('export.actions.print');
        await driver.app.getButton('Skip ad').waitFor();
      },
      skipped: ({ app }) => app.tapButton('Skip ad'),
      offline: async driver => {
        await driver.page.evaluate(() => {
          window.mazeletDev.network.isOffline = async () => true;
        });
        await driver.tap('common.retry');
      },
      loading: async driver => {
        await driver.page.evaluate(() => {
          window.mazeletDev.network.isOffline = async () => false;
          window.mazeletDev.adGate.outcome = 'timeout';
        });
        await driver.tap('common.retry');
      },
      timeout: driver => driver.waitForText('export.failure.adTimeout'),
      'write-failed': async driver => {
        await driver.page.evaluate(() => {
          window.mazeletDev.adGate.outcome = 'completed';
          window.mazeletDev.printer.writePdf = () => Promise.reject(new Error());
        });
        await driver.tap('common.retry');
        await driver.waitForText('export.failure.writeFailed');
      },
      writing: async driver => {
        await driver.page.evaluate(() => {
          window.mazeletDev.printer.writePdf = () => new Promise(() => {});
        });
        await driver.tap('common.retry');
      },
    },
  },
  {
    name: 'export-buyer',
    query: '?purchase=owned',
    buildRecords: ([, sample]) => [buildProjectRecord(sample)],
    states: {
      printed: async driver => {
        await driver.tapText('Emma');
        await driver.tap('editor.maze.export', 'export.actions.print');
        await driver.waitForText('export.printed');
      },
      shared: async driver => {
        await driver.tap('export.actions.share');
        await driver.waitForText('export.shareAgain');
      },
      progress: async driver => {
        await driver.getControl('export.classSet.label').fill('24');
        // An export draws one page per task, so delaying each task keeps its progress on screen.
        await driver.page.evaluate(delayMs => {
          const { setTimeout } = window;
          Object.assign(window, {
            setTimeout: (handler: () => void, timeoutMs = 0) =>
              setTimeout(handler, Math.max(timeoutMs, delayMs)),
          });
        }, PAGE_DELAY_MS);
        await driver.tap('export.actions.share');
      },
    },
  },
];
