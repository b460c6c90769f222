import { Button } from '@/components/button';
import { formatCountdown } from '@/lib/format-duration';
import { SECOND_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

interface ResendButtonProps {
  resendAt: number;
  isLoading: boolean;
  onPress(): void;
}

export function ResendButton({ resendAt, isLoading, onPress }: ResendButtonProps) {
  const remainingMs = resendAt - useNow(SECOND_MS);
  return (
    <Button
      label={
        remainingMs > 0 ? `Send a new code in ${formatCountdown(remainingMs)}` : 'Send a new code'
      }
      variant="text"
      isCompact
      isDisabled={remainingMs > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
