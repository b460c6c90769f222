import { type ComponentProps, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell that reports its layout only to its current `onLayout`, and only while mounted.
 * FlashList throws on a layout event for an index that a shorter `data` no longer has:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
