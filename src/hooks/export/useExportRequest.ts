import { useTranslation } from 'react-i18next';

import type { ExportOptions } from '@domain/export/options';
import type { Project } from '@domain/project/types';
import { useServices } from '@hooks/useServices';
import type { PrintDocument } from '@rendering/page/types';
import type { ExportRequest } from '@store/thunks/export/runExport';
import type { ExportAction } from '@store/thunks/export/types';

import type { CapturePage } from './usePageCapture';
import { writePdfFile, writePngFiles, type ExportSource } from './writeExportFiles';

/** Returns a function that describes the export of `document` for one of the two actions. */
export function useExportRequest(
  project: Project,
  document: PrintDocument,
  { format, orientation }: ExportOptions,
  capturePage: CapturePage
): (action: ExportAction) => ExportRequest {
  const { i18n } = useTranslation();
  const services = useServices();
  const source: ExportSource = {
    document,
    projectName: project.name,
    language: i18n.language,
    photoName: document.hasPhoto ? project.photoUri : null,
  };

  return action => ({
    action,
    isLandscape: orientation === 'landscape',
    writeFiles: monitor =>
      action === 'print' || format === 'pdf'
        ? writePdfFile(services, source, monitor)
        : writePngFiles(services, source, monitor, capturePage),
  });
}
