import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@components/common/BottomSheet';
import { getMaxMazeCount } from '@domain/export/classSet';
import type { MazeResult } from '@domain/maze/types';
import type { Project } from '@domain/project/types';
import { useExportFlow } from '@hooks/export/useExportFlow';
import { useExportOptions, type ChangeOptions } from '@hooks/export/useExportOptions';
import { useExportRequest } from '@hooks/export/useExportRequest';
import { useMeasureText } from '@hooks/export/useMeasureText';
import { usePageCapture } from '@hooks/export/usePageCapture';
import { usePrintDocument } from '@hooks/export/usePrintDocument';
import { usePhotoUri } from '@hooks/usePhotoUri';

import { CaptureSurface } from './CaptureSurface';
import { ExportFooter } from './ExportFooter';
import { ExportForm } from './ExportForm';
import { FileChoices } from './FileChoices';
import { PagePreview } from './PagePreview';

type ExportSheetProps = { project: Project; maze: MazeResult; onClose: () => void };

export function ExportSheet({ project, maze, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const [options, changeOptions] = useExportOptions(project.name, maze);
  const document = usePrintDocument(project, maze, options);
  const measureText = useMeasureText();
  const photoUri = usePhotoUri(project);
  const { captureRequest, capturePage } = usePageCapture();
  const flow = useExportFlow(useExportRequest(project, document, options, capturePage));
  const { state } = flow;

  // A result describes the options that were exported, so it ends when they change.
  const editOptions: ChangeOptions = changes => {
    flow.dismissResult();
    changeOptions(changes);
  };

  function closeSheet(): void {
    flow.cancelExport();
    onClose();
  }

  const preview = <PagePreview document={document} measureText={measureText} photoUri={photoUri} />;

  return (
    <>
      {captureRequest && <CaptureSurface key={captureRequest.id} request={captureRequest} />}
      <BottomSheet
        isVisible
        title={t('export.title')}
        onDismiss={closeSheet}
        footer={
          state.status === 'choosing' ? (
            <FileChoices files={state.files} onDone={flow.dismissResult} />
          ) : (
            <ExportFooter flow={flow} />
          )
        }
      >
        {state.status === 'choosing' ? (
          preview
        ) : (
          <ExportForm
            preview={preview}
            options={options}
            maxMazeCount={getMaxMazeCount(maze.cellCount)}
            onChange={editOptions}
            onFieldFocus={flow.dismissResult}
            disabled={state.status === 'running'}
          />
        )}
      </BottomSheet>
    </>
  );
}
