import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MeasuredView } from '@components/common/MeasuredView';
import type { Size } from '@domain/geometry/types';
import { getWindowClass } from '@styles/getWindowClass';
import { layoutStyles } from '@styles/layout';
import { sizes, spacing } from '@styles/tokens';

/** In points. Below this the controls shrink instead. */
const MIN_PREVIEW_HEIGHT = 184;

type EditorLayoutProps = {
  renderPreview: (size: Size) => ReactNode;
  /** Shown at the end of the preview's row. */
  previewActions?: ReactNode;
  /** The controls. They must be able to shrink, and then scroll. */
  children: ReactNode;
};

/** The preview takes the space that the controls leave: above them, or beside them in landscape. */
export function EditorLayout({
  renderPreview,
  previewActions,
  children,
}: EditorLayoutProps): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const isLandscape = getWindowClass(useWindowDimensions()) === 'landscape';
  const landscapePadding = { paddingLeft: left, paddingRight: right, paddingBottom: bottom };

  return (
    <View style={[layoutStyles.fill, isLandscape && [styles.row, landscapePadding]]}>
      <View style={[styles.previewRow, !isLandscape && styles.previewAboveControls]}>
        <MeasuredView testID="editor-preview" style={styles.preview}>
          {renderPreview}
        </MeasuredView>
        {previewActions}
      </View>
      <View style={isLandscape ? styles.sideControls : [layoutStyles.column, styles.controls]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  previewRow: { flex: 1, flexDirection: 'row', gap: spacing.sm, margin: spacing.lg },
  previewAboveControls: {
    minHeight: MIN_PREVIEW_HEIGHT,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: { flexShrink: 1 },
  sideControls: {
    width: sizes.maxDialogWidth,
    justifyContent: 'center',
    marginVertical: spacing.lg,
    marginEnd: spacing.lg,
  },
});
