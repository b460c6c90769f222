import { useConfirm } from '@/components/confirm';
import { useToast } from '@/components/toast';
import { useErrorToast } from '@/components/use-error-toast';
import { formatCount } from '@/lib/format-number';
import { useDataLayer } from '@/sync/use-data-layer';

function describeSignOut(unsentCount: number) {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Reminders on this phone will stop. Everything you saved stays in your account.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} synced`,
    message: 'Signing out deletes anything that hasn’t synced. Stay signed in to keep it.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Returns a function that asks first, and resolves with whether the user was signed out. */
export function useSignOut(): () => Promise<boolean> {
  const { writeQueue, signOut } = useDataLayer();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async () => {
    if (!(await confirm(describeSignOut(writeQueue.getWrites().length)))) return false;
    try {
      await signOut();
      showToast({ title: 'Signed out' });
      return true;
    } catch (error) {
      showErrorToast('Couldn’t sign out', error);
      return false;
    }
  };
}
