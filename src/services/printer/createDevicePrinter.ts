import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import type { DeviceFileStore } from '@services/files/createDeviceFileStore';
import { hasErrorCode } from '@services/hasErrorCode';

import type { Printer } from './Printer';

/** Ends a hung render, and leaves time for the largest class set on a slow phone. */
export const RENDER_TIMEOUT_MS = 90_000;

export function createDevicePrinter(exportFiles: DeviceFileStore): Printer {
  // Overlapping renders can hang on Android.
  const runSerially = pLimit(1);

  return {
    async writePdf({ html, pageSize, fileName }) {
      const { uri } = await runSerially(() =>
        pTimeout(printToFileAsync({ html, ...pageSize }), RENDER_TIMEOUT_MS)
      );
      await exportFiles.moveFrom(uri, fileName);
    },

    async printPdf(fileName, isLandscape) {
      // Android opens the file after `printAsync` has resolved and cannot report a missing one.
      const uri = exportFiles.getUri(fileName);
      if (uri === null) throw new Error(`The export file "${fileName}" does not exist.`);

      const orientation = isLandscape ? Orientation.landscape : Orientation.portrait;
      try {
        await printAsync({ uri, orientation });
        return 'handedOff';
      } catch (error) {
        if (hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) return 'cancelled';
        throw error;
      }
    },
  };
}
