import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { TextBox } from '../../../components/TextBox';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useServices } from '../../../hooks/useRuntime';
import { radii, spacing } from '../../../theme';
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
      <TextBox
        aria-label="Search for a place"
        placeholder="Search, or paste a maps link"
        autoFocus={autoFocus}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        onSubmitEditing={chooseFirstResult}
        leading={<Icon icon={Search} color="textSecondary" size={18} />}
        trailing={
          text !== '' && (
            <IconButton
              icon={CircleX}
              label="Clear search"
              tone="plain"
              onPress={() => setText('')}
            />
          )
        }
        boxStyle={styles.box}
      />
      {query !== '' && <SearchResults search={search} onChoose={chooseResult} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.lg, paddingRight: spacing.xs, borderRadius: radii.pill },
});
