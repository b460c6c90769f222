import { useErrorToast } from '@/components/use-error-toast';
import type { Collection } from '@/sync/collection';
import { useSyncedCollection } from '@/sync/use-synced-collection';

import {
  findPreference,
  type NotificationCategory,
  type NotificationPreference,
  type NotificationPreferenceRow,
} from '../lib/notification-preferences';

export const preferenceCollection: Collection<NotificationPreferenceRow, NotificationPreference> = {
  path: '/notification-preferences',
  idField: 'category',
  buildRow: ({ id, ...preference }) => ({ category: id as NotificationCategory, ...preference }),
};

export function useNotificationPreferences() {
  const collection = useSyncedCollection(preferenceCollection);
  const showErrorToast = useErrorToast();
  const getPreference = (category: NotificationCategory) =>
    findPreference(collection.rows, category);

  async function updatePreference(
    category: NotificationCategory,
    changes: Partial<NotificationPreference>,
  ) {
    try {
      await collection.update(category, { ...getPreference(category), ...changes });
    } catch (error) {
      showErrorToast('Not saved', error);
    }
  }

  return { ...collection, getPreference, updatePreference };
}
