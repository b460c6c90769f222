import { Children, type PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create-styles';

import { Card } from './card';

interface ListGroupProps extends PropsWithChildren {
  /** Makes the group a radio group with this accessible name. */
  radioGroupLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A card of rows with a divider between them. */
export function ListGroup({ radioGroupLabel, style, children }: ListGroupProps) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={style}>
      <View role={radioGroupLabel ? 'radiogroup' : undefined} aria-label={radioGroupLabel}>
        {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The negative margin moves the first divider out of the card and collapses an empty row.
  row: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.border },
}));
