import { getErrorMessage } from '@/api/api-error';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { useToast } from '@/components/toast';
import { useSubmitReport } from '@/features/reports/hooks/use-submit-report';

import { useTimerActions } from '../hooks/use-timer-actions';
import type { Timer } from '../lib/timers';

interface EndSheetProps {
  timer: Timer;
  isOpen: boolean;
  onClose(): void;
}

export function EndSheet({ timer: { session, zone }, isOpen, onClose }: EndSheetProps) {
  const { endTimer } = useTimerActions();
  const submitReport = useSubmitReport();
  const showToast = useToast();
  // A garage's availability comes from its own count.
  const curb = zone?.kind === 'curb' ? zone : undefined;

  async function endSession(shouldReport: boolean) {
    onClose();
    if (!(await endTimer(session))) return;
    if (!shouldReport || !curb) return showToast({ title: 'Timer ended' });
    try {
      await submitReport({ point: curb.center, zoneId: curb.id, status: 'open' });
    } catch (error) {
      const title = 'Timer ended, but the report wasn’t posted';
      showToast({ tone: 'warning', title, message: getErrorMessage(error) });
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Leaving?"
      subtitle={`Ending cancels this timer’s reminders.${curb ? ' You can also tell drivers nearby that a spot just opened.' : ''}`}
      footer={
        <>
          {curb && (
            <Button
              label="End and report open spot"
              icon="megaphone-outline"
              onPress={() => endSession(true)}
            />
          )}
          <Button
            label="End timer"
            variant={curb ? 'outlined' : 'primary'}
            onPress={() => endSession(false)}
          />
        </>
      }
    />
  );
}
