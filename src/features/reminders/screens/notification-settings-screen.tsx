import { Fragment } from 'react';

import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';
import { ErrorState } from '@/components/error-state';
import { ListGroup } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { SkeletonList } from '@/components/skeleton';
import { Text } from '@/components/text';
import { GuestPrompt } from '@/features/auth/components/guest-prompt';

import { useNotificationPreferences } from '../api/use-notification-preferences';
import { CategorySettings } from '../components/category-settings';
import { ReminderStatus } from '../components/reminder-status';
import { ReminderSummary } from '../components/reminder-summary';
import { CATEGORY_SECTIONS } from '../lib/category-sections';

function NotificationSettings() {
  const { rows, isLoading, error, refetch } = useNotificationPreferences();
  if (isLoading) return <SkeletonList rowCount={6} />;
  if (error)
    return (
      <ErrorState title="Couldn’t load your reminders" error={error} onRetry={() => refetch()} />
    );
  return (
    <>
      <ReminderStatus />
      <ReminderSummary />
      {CATEGORY_SECTIONS.map(({ title, categories }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ListGroup>
            {categories.map((description) => (
              <CategorySettings key={description.category} {...description} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <Text variant="caption">
        While Evenside is closed, alerts arrive only when your phone lets it check. Keep your
        phone’s own emergency alerts on.
      </Text>
      {rows.some(({ sync }) => sync.status === 'pending') && (
        <Banner
          tone="neutral"
          icon="cloud-upload-outline"
          message="Saved on this phone. Waiting to sync."
        />
      )}
    </>
  );
}

export function NotificationSettingsScreen() {
  const { isSignedIn } = useSession();
  return (
    <Screen title="Notifications">
      {isSignedIn ? (
        <NotificationSettings />
      ) : (
        <GuestPrompt
          icon="notifications-outline"
          title="Get reminded in time"
          message="Sign in for reminders about your meter, tonight’s side, sweeping, pickups and tickets."
        />
      )}
    </Screen>
  );
}
