import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useRef, useState } from 'react';
import { FlatList, type TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatting';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, spacing } from '../../theme';
import { SearchResultCard } from './SearchResultCard';
import { useSearchResults } from './useSearchResults';

export function SearchScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const input = useRef<TextInput>(null);
  const list = useRef<FlatList>(null);
  const [query, setQuery] = useState('');
  const { terms, results } = useSearchResults(useDeferredValue(query));

  function changeQuery(text: string): void {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function clearQuery(): void {
    changeQuery('');
    input.current?.focus();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>
        <View style={styles.header}>
          <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
          <SearchBox
            ref={input}
            aria-label="Search all trips"
            placeholder="Search all trips"
            value={query}
            autoCapitalize="none"
            autoFocus
            onChangeText={changeQuery}
            onClear={clearQuery}
            boxStyle={styles.searchBox}
          />
        </View>
        <FlatList
          ref={list}
          data={results}
          windowSize={3}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          renderItem={({ item }) => <SearchResultCard entry={item} terms={terms} />}
          ListHeaderComponent={
            results.length > 0 ? (
              <Text role="status" variant="label" color="textSecondary" style={styles.count}>
                {formatCount(results.length, 'result')}
              </Text>
            ) : null
          }
          ListEmptyComponent={terms.length === 0 ? SearchPrompt : NoResults}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

function SearchPrompt() {
  return (
    <EmptyState
      icon={Search}
      title="Find anything"
      message="A booking code, a place, a phone number or a note, in any of your trips."
    />
  );
}

function NoResults() {
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message="Check the spelling, or try fewer words."
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  searchBox: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  count: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
}));
