import { type PropsWithChildren, useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { TextField } from '@/components/text-field';

import {
  type AddressCandidate,
  MAX_SEARCH_LENGTH,
  useAddressSearch,
} from '../api/use-address-search';
import { AddressResults } from './address-results';

interface AddressSearchProps {
  onSelect(candidate: AddressCandidate): void;
  label?: string;
  autoFocus?: boolean;
  /** Offered when the search fails or finds nothing. */
  onDropPin?(): void;
}

/** A search field with its results. `children` take their position while the field is empty. */
export function AddressSearch({
  onSelect,
  label = 'Address',
  autoFocus,
  onDropPin,
  children,
}: PropsWithChildren<AddressSearchProps>) {
  const [text, setText] = useState('');
  const search = useAddressSearch(text);

  function closeSearch() {
    setText('');
    Keyboard.dismiss();
  }

  function selectCandidate(candidate: AddressCandidate) {
    closeSearch();
    onSelect(candidate);
  }

  function dropPin() {
    closeSearch();
    onDropPin?.();
  }

  return (
    <>
      <TextField
        label={label}
        icon="search"
        placeholder="Number and street"
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          text !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              color="caption"
              size={20}
              onPress={() => setText('')}
            />
          )
        }
      />
      {text.trim() === '' ? (
        children
      ) : (
        <AddressResults
          text={text}
          search={search}
          onSelect={selectCandidate}
          onDropPin={onDropPin && dropPin}
        />
      )}
    </>
  );
}
