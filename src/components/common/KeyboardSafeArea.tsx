import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

type KeyboardSafeAreaProps = { children: ReactNode };

/** Covers the window down to the keyboard, and lets touches through where it is empty. */
export function KeyboardSafeArea({ children }: KeyboardSafeAreaProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
