import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type ChipOption, FilterChips } from '@/components/filter-chips';
import { useRequestPosition } from '@/features/map/hooks/use-request-position';
import { AddressSearch } from '@/features/places/components/address-search';

import type { FinderOrigin, useFinderOrigin } from '../hooks/use-finder-origin';

const OPTIONS: ChipOption<FinderOrigin['kind']>[] = [
  { value: 'position', label: 'Near me' },
  { value: 'home', label: 'Home' },
  { value: 'work', label: 'Work' },
  { value: 'address', label: 'Address…' },
];
const CENTER_OPTION = { value: 'center', label: 'Downtown' } as const;

export function OriginPicker({
  origin,
  hasOrigin,
  chooseKind,
  chooseAddress,
}: ReturnType<typeof useFinderOrigin>) {
  const navigation = useNavigation();
  const requestPosition = useRequestPosition();
  const [isSearching, setIsSearching] = useState(false);

  function changeOrigin(kind: FinderOrigin['kind']) {
    setIsSearching(kind === 'address');
    if (kind === 'address') {
      return;
    }
    chooseKind(kind);
    if (kind === 'position') {
      void requestPosition();
    } else if (kind !== 'center' && !hasOrigin(kind)) {
      navigation.navigate('PlaceForm', { kind });
    }
  }

  return (
    <>
      <FilterChips
        label="Search from"
        options={origin?.kind === 'center' ? [CENTER_OPTION, ...OPTIONS] : OPTIONS}
        value={isSearching ? 'address' : origin?.kind}
        onChange={changeOrigin}
      />
      {isSearching && (
        <AddressSearch
          autoFocus
          onSelect={(address) => {
            chooseAddress(address);
            setIsSearching(false);
          }}
        />
      )}
    </>
  );
}
