import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '@components/common/ActionButton';
import type { AdOutcome } from '@services/adGate/AdGate';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

import { CountdownRing } from './CountdownRing';

type TestAdProps = { onClose: (outcome: AdOutcome) => void };

const DURATION_SECONDS = 3;

export function TestAd({ onClose }: TestAdProps): ReactElement {
  const { colors } = useAppTheme();
  const [remainingSeconds, setRemainingSeconds] = useState(DURATION_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds(seconds => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <SafeAreaView style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <View style={[layoutStyles.fill, layoutStyles.column, styles.content]}>
        <View style={styles.message}>
          <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={DURATION_SECONDS} />
          <Text role="heading" variant="headlineLarge" style={styles.title}>
            Test ad
          </Text>
          <Text variant="bodyLarge" style={[styles.body, { color: colors.onSurfaceVariant }]}>
            This development build shows no real ads. Finish this one to export, or skip it.
          </Text>
        </View>
        <ActionButton
          label="Finish ad"
          disabled={remainingSeconds > 0}
          onPress={() => onClose('completed')}
        />
        <ActionButton label="Skip ad" mode="outlined" onPress={() => onClose('skipped')} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl, gap: spacing.md },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
  body: { textAlign: 'center' },
});
