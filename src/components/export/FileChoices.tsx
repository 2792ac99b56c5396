import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@components/common/ActionButton';
import { HintBanner } from '@components/common/HintBanner';
import { useFileDelivery } from '@hooks/export/useFileDelivery';
import type { ExportFile } from '@services/sharing/Sharing';

const NOTICE_APPEARANCES = {
  saved: { tone: 'success', icon: 'folder-check-outline' },
  saveFailed: { tone: 'error', icon: 'alert-circle-outline' },
  shareFailed: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

const PAIR_LABEL_KEYS = ['sharePuzzle', 'shareSolution'] as const;

type FileChoicesProps = {
  /** One file, or the puzzle and its solution. */
  files: ExportFile[];
  onDone: () => void;
};

/** Offers the files of a finished export. A share sheet takes one file at a time. */
export function FileChoices({ files, onDone }: FileChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { notice, shareFile, saveFiles } = useFileDelivery();

  return (
    <>
      {notice === null ? (
        <HintBanner
          tone="success"
          icon="file-check-outline"
          message={t('export.ready', { count: files.length })}
        />
      ) : (
        <HintBanner {...NOTICE_APPEARANCES[notice]} message={t(`export.delivery.${notice}`)} />
      )}
      {files.map((file, index) => (
        <ActionButton
          key={file.name}
          mode={index === 0 ? 'contained' : 'outlined'}
          icon="share-variant"
          label={t(`export.delivery.${files.length === 1 ? 'share' : PAIR_LABEL_KEYS[index]}`)}
          onPress={() => shareFile(file)}
        />
      ))}
      {saveFiles && (
        <ActionButton
          mode="outlined"
          icon="folder-download-outline"
          label={t('export.delivery.save')}
          onPress={() => saveFiles(files)}
        />
      )}
      <ActionButton mode="text" label={t('common.done')} onPress={onDone} />
    </>
  );
}
