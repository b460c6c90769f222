import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { IconTile } from '@/components/icon-tile';
import { ItemLayout } from '@/components/item-layout';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useErrorToast } from '@/components/use-error-toast';
import { PinPicker } from '@/features/map/components/pin-picker';
import { RejectedWriteNotice } from '@/sync/components/rejected-write-notice';
import { SyncBadge } from '@/sync/components/sync-badge';
import { createStyles } from '@/theme/create-styles';

import { usePlaces } from '../api/use-places';
import { describeAreas } from '../lib/describe-areas';
import { getPlaceName, type Place, PLACE_ICONS, PLACE_TITLES } from '../lib/place';

export function PlaceCard({ place }: { place: Place }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { remove, discard } = usePlaces();
  const { id, kind, lat, lng, sync } = place;
  const title = PLACE_TITLES[kind];
  const areasText = describeAreas(place);
  const openForm = () => navigation.navigate('PlaceForm', { kind });

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove ${title}?`,
      message: 'Its schedules, reminders and nearby alerts will stop.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await remove(id).catch((error) => showErrorToast('Couldn’t remove', error));
  }

  return (
    <Card aria-label={title}>
      <ItemLayout leading={<IconTile icon={PLACE_ICONS[kind]} size={48} />}>
        <Text variant="overline">{title}</Text>
        <Text variant="subhead">{getPlaceName(place)}</Text>
        {!!areasText && <Text variant="caption">{areasText}</Text>}
        <SyncBadge sync={sync} />
      </ItemLayout>
      <RejectedWriteNotice sync={sync} onEdit={openForm} onDiscard={() => discard(id)} />
      <PinPicker key={`${lat},${lng}`} point={{ lat, lng }} height={132} />
      <Row>
        <Button
          label="Change"
          aria-label={`Change ${kind}`}
          variant="tonal"
          isCompact
          style={styles.flexible}
          onPress={openForm}
        />
        <Button
          label="Remove"
          aria-label={`Remove ${kind}`}
          variant="dangerText"
          isCompact
          onPress={confirmRemoval}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({ flexible: { flex: 1 } }));
