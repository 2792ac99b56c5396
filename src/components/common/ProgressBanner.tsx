import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppTheme } from '@styles/theme';
import { sizes, spacing } from '@styles/tokens';

import { Banner, type BannerProps } from './Banner';

type ProgressBannerProps = Pick<BannerProps, 'message' | 'action' | 'style'> & {
  /** Adds a bar, for work with a known number of steps. */
  progress?: { stepNumber: number; stepCount: number };
};

/** Says what is running. */
export function ProgressBanner({ progress, ...bannerProps }: ProgressBannerProps): ReactElement {
  const { colors } = useAppTheme();
  // Steps follow each other faster than a screen reader speaks.
  useAnnouncement(progress ? null : bannerProps.message);

  return (
    <Banner
      {...bannerProps}
      tone="info"
      renderIcon={color => (
        <View aria-hidden>
          <ActivityIndicator size={sizes.smallIcon} color={color} />
        </View>
      )}
    >
      {progress && (
        <View
          role="progressbar"
          aria-label={bannerProps.message}
          aria-valuemin={0}
          aria-valuemax={progress.stepCount}
          aria-valuenow={progress.stepNumber}
          style={[
            styles.bar,
            {
              width: `${(100 * progress.stepNumber) / progress.stepCount}%`,
              backgroundColor: colors.primary,
            },
          ]}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', start: 0, bottom: 0, height: spacing.xs },
});
