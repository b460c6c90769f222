import { getErrorMessage } from '@/api/api-error';
import { useToast } from '@/components/toast';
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
  const showToast = useToast();
  const getPreference = (category: NotificationCategory) =>
    findPreference(collection.rows, category);

  async function updatePreference(
    category: NotificationCategory,
    changes: Partial<NotificationPreference>,
  ) {
    try {
      await collection.update(category, { ...getPreference(category), ...changes });
    } catch (error) {
      showToast({ tone: 'danger', title: 'Not saved', message: getErrorMessage(error) });
    }
  }

  return { ...collection, getPreference, updatePreference };
}
