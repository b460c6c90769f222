import { useFormik } from 'formik';
import Joi from 'joi';
import { useState } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { SkeletonList } from '@/components/skeleton';
import { TextField } from '@/components/text-field';
import { PROFILE_RESOURCE, useProfile } from '@/features/auth/api/use-profile';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { buildOptionalTextSchema, createFormValidator, getFieldProps } from '@/lib/form-validation';
import { playConfirmHaptic } from '@/lib/haptics';
import { SyncBadge } from '@/sync/components/sync-badge';
import { useQueuedWrites } from '@/sync/use-queued-writes';

const MAX_NAME_LENGTH = 50;

const validate = createFormValidator<{ name: string }>(
  Joi.object({ name: buildOptionalTextSchema(MAX_NAME_LENGTH) }),
);

export function ProfileCard() {
  const { token } = useSession();
  const requireAccount = useRequireAccount();
  const { profile, error, refetch, updateProfile } = useProfile();
  const hasUnsentChanges = useQueuedWrites(PROFILE_RESOURCE).length > 0;
  const [isEditing, setIsEditing] = useState(false);
  const form = useFormik({
    initialValues: { name: profile?.displayName ?? '' },
    enableReinitialize: true,
    validate,
    async onSubmit({ name }, { setFieldError }) {
      try {
        await updateProfile({ displayName: name.trim() || null }, { awaitOutcome: true });
        playConfirmHaptic();
        setIsEditing(false);
      } catch (saveError) {
        setFieldError('name', getErrorMessage(saveError));
      }
    },
  });

  if (!profile && token === null) {
    return (
      <ListGroup>
        <ListRow
          icon="person"
          title="Sign in"
          subtitle="Save your vehicles, tickets and reminders"
          onPress={requireAccount}
        />
      </ListGroup>
    );
  }
  if (error) {
    const action = { label: 'Retry', onPress: refetch };
    return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  if (!profile) return <SkeletonList rowCount={1} />;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="person"
          title={profile.displayName ?? 'Add your name'}
          subtitle={profile.email}
          trailing={<Icon name="pencil" size={18} color="caption" />}
          onPress={() => setIsEditing(true)}
        >
          {hasUnsentChanges && <SyncBadge sync={{ status: 'pending' }} />}
        </ListRow>
      </ListGroup>
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title="Your name"
        subtitle="It never appears on your reports."
        footer={<Button label="Save" isLoading={form.isSubmitting} onPress={form.submitForm} />}
      >
        <TextField
          {...getFieldProps(form, 'name')}
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          characterLimit={MAX_NAME_LENGTH}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </Sheet>
    </>
  );
}
