import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import { HintBanner } from '@components/common/HintBanner';
import { MAX_TYPED_NAME_LENGTH } from '@config/limits';
import type { NameState } from '@hooks/editor/useNameTool';
import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

import { NameOutlines } from './NameOutlines';

type NamePreviewProps = { state: NameState; onRetry: () => void; onUseBrush: () => void };

/** The lettered name, or why there is none. */
export function NamePreview({ state, onRetry, onUseBrush }: NamePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  switch (state.kind) {
    case 'loading':
      return <ActivityIndicator aria-label={t('shapeTools.name.loading')} />;
    case 'fontFailed':
      return (
        <HintBanner
          tone="error"
          icon="alert-circle-outline"
          message={t('shapeTools.name.fontFailed')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    case 'empty':
      return (
        <Text variant="bodyLarge" style={[styles.prompt, { color: colors.onSurfaceVariant }]}>
          {t('shapeTools.name.prompt')}
        </Text>
      );
    case 'tooLong':
      return (
        <HintBanner
          tone="error"
          icon="alert-circle-outline"
          message={t('shapeTools.name.tooLong', { limit: MAX_TYPED_NAME_LENGTH })}
        />
      );
    case 'missingCharacters':
      return (
        <HintBanner
          tone="error"
          icon="alert-circle-outline"
          message={t('shapeTools.name.missing', { characters: state.characters.join(' ') })}
          action={{ label: t('shapeTools.name.useBrush'), onPress: onUseBrush }}
        />
      );
    case 'valid':
      return <NameOutlines font={state.font} name={state.name} />;
  }
}

const styles = StyleSheet.create({
  prompt: { padding: spacing.lg, textAlign: 'center' },
});
