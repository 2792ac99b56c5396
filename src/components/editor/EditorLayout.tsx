import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MeasuredView } from '@components/common/MeasuredView';
import type { Size } from '@domain/geometry/types';
import { layoutStyles } from '@styles/layout';
import { sizes, spacing } from '@styles/tokens';

type EditorLayoutProps = {
  renderPreview: (size: Size) => ReactNode;
  /** The controls. They must be able to shrink, and then scroll. */
  children: ReactNode;
};

/** The preview takes the space that the controls leave: above them, or beside them in landscape. */
export function EditorLayout({ renderPreview, children }: EditorLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <View style={[layoutStyles.fill, isLandscape && styles.row]}>
      <MeasuredView
        testID="editor-preview"
        style={[styles.preview, !isLandscape && styles.previewAboveControls]}
      >
        {renderPreview}
      </MeasuredView>
      <View style={isLandscape ? styles.sideControls : [layoutStyles.column, styles.controls]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  preview: { flex: 1, margin: spacing.lg, alignItems: 'center', justifyContent: 'center' },
  previewAboveControls: { minHeight: '32%', marginTop: spacing.md, marginBottom: spacing.sm },
  controls: { flexShrink: 1 },
  sideControls: { width: sizes.maxDialogWidth, justifyContent: 'flex-end' },
});
