import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FilterChips } from '@/components/filter-chips';

import { useVehicles } from '../api/use-vehicles';

interface VehicleFieldProps {
  value: string | null;
  onChange(vehicleId: string | null): void;
}

export function VehicleField({ value, onChange }: VehicleFieldProps) {
  const navigation = useNavigation();
  const options = useVehicles().rows.map(({ id, nickname }) => ({ value: id, label: nickname }));

  return (
    <Field label="Vehicle">
      {options.length > 0 ? (
        <FilterChips
          label="Vehicle"
          isWrapping
          options={[...options, { value: null, label: 'None' }]}
          value={value}
          onChange={onChange}
        />
      ) : (
        <Button
          label="Add vehicle"
          icon="car-outline"
          variant="outlined"
          onPress={() => navigation.navigate('VehicleForm')}
        />
      )}
    </Field>
  );
}
