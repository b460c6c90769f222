import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { formatCountdown } from '@/lib/format-duration';
import { SECOND_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';
import { sizes } from '@/theme/metrics';

interface ResendButtonProps {
  resendAt: number;
  isLoading: boolean;
  onPress(): void;
}

export function ResendButton({ resendAt, ...buttonProps }: ResendButtonProps) {
  const remainingMs = resendAt - useNow(SECOND_MS);
  if (remainingMs <= 0) {
    return <Button label="Send a new code" variant="text" isCompact {...buttonProps} />;
  }
  return (
    <View style={styles.countdown}>
      <Text variant="label" color="caption" align="center" isTabular>
        Send a new code in {formatCountdown(remainingMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
