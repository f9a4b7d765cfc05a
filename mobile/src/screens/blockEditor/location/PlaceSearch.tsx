import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { SearchBox } from '../../../components/SearchBox';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useServices } from '../../../hooks/useRuntime';
import { searchLocations } from './searchLocations';
import { SearchResults } from './SearchResults';
import type { TripArea } from './tripArea';
import type { PlaceChoice } from './usePlaceChoice';

interface PlaceSearchProps {
  /** Places near it rank higher. */
  tripArea: Promise<TripArea | null>;
  autoFocus: boolean;
  onChoose: (choice: PlaceChoice) => void;
}

export function PlaceSearch({ tripArea, autoFocus, onChoose }: PlaceSearchProps) {
  const { geocoder } = useServices();
  const [text, setText] = useState('');
  const query = text.trim();
  const search = useAsyncResult(
    useCallback(
      async () => (query ? searchLocations(geocoder, query, (await tripArea)?.center) : null),
      [geocoder, query, tripArea],
    ),
  );

  function chooseResult(choice: PlaceChoice) {
    Keyboard.dismiss();
    setText('');
    onChoose(choice);
  }

  function chooseFirstResult() {
    const firstResult = search.value?.results[0];
    if (firstResult && search.status === 'resolved') {
      chooseResult(firstResult);
    }
  }

  return (
    <>
      <SearchBox
        aria-label="Search for a place"
        placeholder="Search, or paste a maps link"
        autoFocus={autoFocus}
        value={text}
        onChangeText={setText}
        onSubmitEditing={chooseFirstResult}
        onClear={() => setText('')}
      />
      {query !== '' && <SearchResults search={search} onChoose={chooseResult} />}
    </>
  );
}
