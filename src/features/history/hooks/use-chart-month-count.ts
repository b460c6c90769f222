import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

const MAX_MONTH_COUNT = 6;
const PAGE_AND_CARD_PADDING = 4 * spacing.lg;

/** The number of months that fit in a card while each column stays a full touch target. */
export function useChartMonthCount(axisWidth = 0): number {
  const plotWidth = useWindowDimensions().width - PAGE_AND_CARD_PADDING - axisWidth;
  return Math.max(1, Math.min(MAX_MONTH_COUNT, Math.floor(plotWidth / sizes.touchTarget)));
}
