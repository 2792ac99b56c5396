import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintBanner } from '@components/common/HintBanner';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { selectSaveFailure } from '@store/slices/autosaveSlice';
import { saveAllProjects } from '@store/thunks/autosaveThunks';
import { layoutStyles } from '@styles/layout';
import { spacing } from '@styles/tokens';

/** Shows, with Retry, for as long as the last save of any project has failed. */
export function SaveFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectSaveFailure);

  if (failure === undefined) return null;
  return (
    <View style={[layoutStyles.column, styles.container]}>
      <HintBanner
        tone="error"
        icon="content-save-alert-outline"
        message={t(`library.failure.save.${failure}`)}
        action={{ label: t('common.retry'), onPress: () => void dispatch(saveAllProjects()) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
