import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useSession } from '@/api/use-session';
import { useConfirm } from '@/components/confirm';
import { useToast } from '@/components/toast';
import { useErrorToast } from '@/components/use-error-toast';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { useIsPremium } from '@/features/premium/hooks/use-is-premium';
import { useDataLayer } from '@/sync/use-data-layer';

const CONSEQUENCES =
  'Your vehicles, tickets, photos, addresses and history are erased right away. Your parking reports stay, with no link to you. This can’t be undone.';
const SUBSCRIPTION_NOTE = ' If you subscribe to Premium, cancel it in your phone’s settings too.';

export function useDeleteAccount() {
  const navigation = useNavigation();
  const { api, signOut } = useDataLayer();
  const isPremium = useIsPremium();
  const { isExpired } = useSession();
  const requireAccount = useRequireAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await unwrapResponse(api.DELETE('/me'));
      await signOut({ shouldRevokeToken: false });
      showToast({ title: 'Account deleted' });
      navigation.navigate('Tabs', { screen: 'Account' }, { pop: true });
    },
    onError: (error) => showErrorToast('Couldn’t delete your account', error),
  });

  async function deleteAccount() {
    // The sign-in may be to another account, so it does not lead on to the confirmation.
    if (isExpired) return void requireAccount();
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: CONSEQUENCES + (isPremium ? SUBSCRIPTION_NOTE : ''),
      confirmLabel: 'Delete forever',
      cancelLabel: 'Keep account',
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }
  return { deleteAccount, isPending };
}
