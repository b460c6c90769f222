import { View } from 'react-native';

import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { createStyles } from '@/theme/create-styles';

import type { SyncState } from '../queued-write';

interface RejectedWriteNoticeProps {
  sync: SyncState;
  onEdit?(): void;
  onDiscard(): unknown;
}

/** Shows why the server refused a change, with the ways out. Renders nothing in other states. */
export function RejectedWriteNotice({ sync, onEdit, onDiscard }: RejectedWriteNoticeProps) {
  const styles = useStyles();
  const confirm = useConfirm();
  if (sync.status !== 'rejected') return null;

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: 'It was never saved to your account, so it can’t be brought back.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <View role="alert" style={styles.notice}>
      <Row>
        <Icon name="alert-circle" size={18} color="danger" />
        <Text variant="label" weight="semibold" style={styles.flexible}>
          This change wasn’t saved
        </Text>
      </Row>
      <Text variant="label" weight="regular" color="secondary">
        {sync.message}
      </Text>
      <Row justify="flex-end" isWrapping>
        <Button label="Discard" variant="dangerText" isCompact onPress={confirmDiscard} />
        {onEdit && <Button label="Edit" variant="outlined" isCompact onPress={onEdit} />}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing, tones }) => ({
  notice: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: tones.danger.border,
    backgroundColor: tones.danger.fill,
  },
  flexible: { flex: 1 },
}));
