import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@components/common/BottomSheet';
import { spacing } from '@styles/tokens';

import { MenuRow } from './MenuRow';

type ProjectMenuProps = {
  isVisible: boolean;
  projectName: string;
  onRename: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
  onDismiss: () => void;
};

export function ProjectMenu({
  isVisible,
  projectName,
  onRename,
  onDuplicate,
  onDelete,
  onDismiss,
}: ProjectMenuProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet isVisible={isVisible} title={projectName} onDismiss={onDismiss}>
      <View style={styles.rows}>
        <MenuRow icon="pencil-outline" label={t('library.menu.rename')} onPress={onRename} />
        <MenuRow icon="content-copy" label={t('library.menu.duplicate')} onPress={onDuplicate} />
        <MenuRow
          icon="trash-can-outline"
          label={t('library.menu.delete')}
          tone="destructive"
          onPress={onDelete}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Aligns the icons with the sheet's title.
  rows: { marginHorizontal: -spacing.md },
});
