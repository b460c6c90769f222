import { useState } from 'react';
import { css, useReducedMotion } from 'react-native-reanimated';

const STAGGER_MS = 40;
const MAX_DELAY_MS = 240;

const fadeIn = css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } });

let nextDelayMs = 0;

/** Views that mount in the same task get increasing delays, in render order. */
function takeDelayMs(): number {
  const delayMs = nextDelayMs;
  if (delayMs === 0) setTimeout(() => (nextDelayMs = 0));
  nextDelayMs = Math.min(delayMs + STAGGER_MS, MAX_DELAY_MS);
  return delayMs;
}

/** Returns a style that fades an `Animated.View` in as it mounts, or none with reduced motion. */
export function useFadeInStyle() {
  const isMotionReduced = useReducedMotion();
  const [style] = useState(() =>
    isMotionReduced
      ? undefined
      : ({
          animationName: fadeIn,
          animationDuration: 280,
          animationDelay: takeDelayMs(),
          animationFillMode: 'backwards',
        } as const),
  );
  return style;
}
