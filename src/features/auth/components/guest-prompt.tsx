import { EmptyState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';

import { useRequireAccount } from '../hooks/use-require-account';

interface GuestPromptProps {
  icon?: IconName;
  title: string;
  /** What signing in gives on this screen. */
  message: string;
}

export function GuestPrompt({ icon = 'person-circle-outline', title, message }: GuestPromptProps) {
  const requireAccount = useRequireAccount();
  const action = { label: 'Sign in', onPress: requireAccount };
  return <EmptyState icon={icon} title={title} message={message} action={action} />;
}
