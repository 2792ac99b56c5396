import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MeasuredView } from '@components/common/MeasuredView';
import { clamp } from '@domain/geometry/clamp';
import type { Size } from '@domain/geometry/types';
import { mazeColors } from '@rendering/maze/mazeColors';
import { drawPage } from '@rendering/page/drawPage';
import { planPages } from '@rendering/page/planPages';
import type { MeasureText, PrintDocument } from '@rendering/page/types';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, shadows, spacing } from '@styles/tokens';

import { PageSvg } from './PageSvg';

// In points. The preview takes the window's height that the rest of the sheet leaves.
const CONTROLS_HEIGHT = 680;
const MIN_HEIGHT = 150;
const MAX_HEIGHT = 380;

type PagePreviewProps = {
  document: PrintDocument;
  measureText: MeasureText;
  photoUri: string | null;
};

function fitPages(pageSize: Size, pageCount: number, panelSize: Size): Size {
  const maxWidth = (panelSize.width - (pageCount + 1) * spacing.md) / pageCount;
  const maxHeight = panelSize.height - 2 * spacing.md;
  const scale = Math.min(maxWidth / pageSize.width, maxHeight / pageSize.height);
  return { width: scale * pageSize.width, height: scale * pageSize.height };
}

/** Shows the first puzzle and the first page of solutions. */
export function PagePreview({ document, measureText, photoUri }: PagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const height = clamp(useWindowDimensions().height - CONTROLS_HEIGHT, MIN_HEIGHT, MAX_HEIGHT);
  const previewedDocument = useDeferredValue(document);

  const { pages, pageCount } = useMemo(() => {
    const plans = planPages(previewedDocument);
    const shownPlans = plans.filter((plan, index) => plan.kind !== plans[index - 1]?.kind);
    return {
      pages: shownPlans.map(plan => drawPage(previewedDocument, plan, measureText)),
      pageCount: plans.length,
    };
  }, [previewedDocument, measureText]);

  return (
    <MeasuredView
      testID="page-preview"
      accessible
      role="img"
      aria-label={t('export.preview', { count: pageCount })}
      style={[styles.panel, { height, backgroundColor: colors.surfaceVariant }]}
    >
      {panelSize => (
        <>
          {pages.map((page, index) => (
            <View key={index} style={[styles.page, fitPages(page.size, pages.length, panelSize)]}>
              <PageSvg page={page} photoUri={photoUri} />
            </View>
          ))}
          {pageCount > pages.length && (
            <View style={[styles.badge, { backgroundColor: colors.primary }]}>
              <Text
                variant="labelMedium"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={{ color: colors.onPrimary }}
              >
                {t('export.pageCount', { count: pageCount })}
              </Text>
            </View>
          )}
        </>
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radii.panel,
  },
  page: { backgroundColor: mazeColors.paper, boxShadow: shadows.card },
  badge: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.sheet,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
