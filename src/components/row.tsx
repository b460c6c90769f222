import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping,
  style,
  ...props
}: RowProps) {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[rowStyle, style]} />;
}
