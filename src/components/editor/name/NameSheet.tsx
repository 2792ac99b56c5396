import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@components/common/ActionButton';
import { BottomSheet } from '@components/common/BottomSheet';
import { HintBanner } from '@components/common/HintBanner';
import { clamp } from '@domain/geometry/clamp';
import type { NameTool } from '@hooks/editor/useNameTool';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { radii, spacing } from '@styles/tokens';

import { NameField } from './NameField';
import { NamePreview } from './NamePreview';

// In points. The preview takes the window height that the keyboard and the other rows leave.
const RESERVED_HEIGHT = 620;
const MIN_PREVIEW_HEIGHT = 96;
const MAX_PREVIEW_HEIGHT = 280;

type NameSheetProps = {
  isVisible: boolean;
  nameTool: NameTool;
  /** Whether the name takes the place of a drawing. */
  isReplacing: boolean;
  onApplied: () => void;
  onUseBrush: () => void;
  onDismiss: () => void;
};

export function NameSheet({
  isVisible,
  nameTool,
  isReplacing,
  onApplied,
  onUseBrush,
  onDismiss,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { height: windowHeight } = useWindowDimensions();
  const minHeight = clamp(windowHeight - RESERVED_HEIGHT, MIN_PREVIEW_HEIGHT, MAX_PREVIEW_HEIGHT);
  const { state } = nameTool;
  const isTextInvalid = state.kind === 'tooLong' || state.kind === 'missingCharacters';
  const hasError = isTextInvalid || state.kind === 'fontFailed';

  const submitName = (): void => {
    if (state.kind !== 'valid') return;
    nameTool.applyName(state.font, state.name);
    onApplied();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('shapeTools.name.title')}
      onDismiss={onDismiss}
      footer={
        <View style={styles.form}>
          <View style={layoutStyles.fill}>
            <NameField
              text={nameTool.text}
              hasError={isTextInvalid}
              onChangeText={nameTool.setText}
              onSubmit={submitName}
            />
          </View>
          <ActionButton
            label={t('shapeTools.name.apply')}
            disabled={state.kind !== 'valid'}
            onPress={submitName}
          />
        </View>
      }
    >
      {isReplacing && !hasError && (
        <HintBanner tone="warning" icon="swap-horizontal" message={t('shapeTools.name.replaces')} />
      )}
      <View
        style={[styles.preview, !hasError && { minHeight, backgroundColor: colors.background }]}
      >
        <NamePreview state={state} onRetry={nameTool.loadFont} onUseBrush={onUseBrush} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', borderRadius: radii.panel },
  form: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
