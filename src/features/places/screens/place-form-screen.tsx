import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { PinPicker } from '@/features/map/components/pin-picker';
import type { StackScreenProps } from '@/navigation/routes';

import { AddressSearch } from '../components/address-search';
import { usePlaceForm } from '../hooks/use-place-form';
import { PLACE_ICONS, PLACE_TITLES } from '../lib/place';

const MAP_HEIGHT_FRACTION = 0.4;

export function PlaceFormScreen({ route }: StackScreenProps<'PlaceForm'>) {
  // The parameter can come from a deep link.
  const kind = route.params.kind === 'work' ? 'work' : 'home';
  const { height } = useWindowDimensions();
  const form = usePlaceForm(kind);

  return (
    <Screen
      title={`${form.savedPlace ? 'Change' : 'Add'} ${kind}`}
      footer={
        form.draft && (
          <Button
            label={`Save as ${PLACE_TITLES[kind]}`}
            isLoading={form.isSaving}
            onPress={form.submitDraft}
          />
        )
      }
    >
      <AddressSearch autoFocus={!form.draft} onSelect={form.selectAddress} onDropPin={form.dropPin}>
        {form.draft ? (
          <>
            <ListGroup>
              <ListRow
                icon={PLACE_ICONS[kind]}
                title={form.draftName ?? ''}
                subtitle="Tap the map to move the pin."
              />
            </ListGroup>
            <PinPicker
              point={form.draft.point}
              onChange={form.movePin}
              height={Math.round(height * MAP_HEIGHT_FRACTION)}
            />
          </>
        ) : (
          <>
            {form.dropPin && (
              <ListGroup>
                <ListRow
                  icon="location"
                  title="Drop a pin"
                  subtitle="Choose the spot on a map instead"
                  onPress={form.dropPin}
                />
              </ListGroup>
            )}
            <Banner
              tone="neutral"
              icon="lock-closed-outline"
              message="Other drivers never see this address. It’s used for your schedules, reminders and nearby alerts."
            />
          </>
        )}
      </AddressSearch>
    </Screen>
  );
}
