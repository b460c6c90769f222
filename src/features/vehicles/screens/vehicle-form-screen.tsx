import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { DeleteRecordButton } from '@/components/delete-record-button';
import { ListGroup } from '@/components/list-group';
import { Row } from '@/components/row';
import { SaveFooter } from '@/components/save-footer';
import { Screen } from '@/components/screen';
import { SwitchRow } from '@/components/switch-row';
import { TextField } from '@/components/text-field';
import { useCity } from '@/features/zones/api/use-city';
import { getFieldProps } from '@/lib/form-validation';
import type { StackScreenProps } from '@/navigation/routes';
import { RejectedWriteNotice } from '@/sync/components/rejected-write-notice';
import type { Synced } from '@/sync/overlay-writes';

import { useVehicles, type Vehicle, type VehicleInput } from '../api/use-vehicles';
import { MissingRecordScreen } from '../components/missing-record-screen';
import { useRecordForm } from '../hooks/use-record-form';
import { toVehicleInput, validateVehicle } from '../lib/vehicle-form';

export function VehicleFormScreen({ route }: StackScreenProps<'VehicleForm'>) {
  const vehicles = useVehicles();
  const vehicleId = route.params?.vehicleId;
  const vehicle = vehicles.rows.find(({ id }) => id === vehicleId);
  return vehicleId && !vehicle ? (
    <MissingRecordScreen recordName="vehicle" collection={vehicles} />
  ) : (
    <VehicleForm vehicle={vehicle} />
  );
}

function VehicleForm({ vehicle }: { vehicle?: Synced<Vehicle> }) {
  const { create, update, remove, discard } = useVehicles();
  const plateState = useCity().data?.state ?? '';
  const { form, closeForm } = useRecordForm<VehicleInput>({
    initialValues: toVehicleInput(vehicle ?? { nickname: '', plate: '', plateState, isEv: false }),
    validate: validateVehicle,
    successTitle: 'Vehicle saved',
    saveRecord: (values) =>
      vehicle ? update(vehicle.id, toVehicleInput(values)) : create(toVehicleInput(values)),
  });

  return (
    <Screen
      title={vehicle ? 'Edit vehicle' : 'Add vehicle'}
      footer={<SaveFooter label="Save vehicle" form={form} />}
    >
      {vehicle && (
        <RejectedWriteNotice
          sync={vehicle.sync}
          onDiscard={() => {
            closeForm();
            discard(vehicle.id);
          }}
        />
      )}
      <Card>
        <TextField
          label="Nickname"
          placeholder="What you call it"
          autoCapitalize="words"
          {...getFieldProps(form, 'nickname')}
        />
        <Row gap="md" align="flex-start">
          <TextField
            label="License plate"
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.plate}
            {...getFieldProps(form, 'plate')}
          />
          <TextField
            label="State"
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            style={styles.state}
            {...getFieldProps(form, 'plateState')}
          />
        </Row>
      </Card>
      <ListGroup>
        <SwitchRow
          icon="flash"
          tone="success"
          title="Electric vehicle"
          subtitle="Including plug-in hybrids"
          value={form.values.isEv}
          onValueChange={(isEv) => form.setFieldValue('isEv', isEv)}
        />
      </ListGroup>
      {vehicle && (
        <DeleteRecordButton
          recordName="vehicle"
          message="Its permits are deleted too. Its tickets and parking history stay."
          onClose={closeForm}
          onDelete={() => remove(vehicle.id)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ plate: { flex: 2 }, state: { flex: 1 } });
