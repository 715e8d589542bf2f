import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/constants/theme';
import { useSearch } from '@/hooks/use-search';
import type { SearchIndex } from '@/rules/search';

import { EmptyState } from './EmptyState';
import { TextField } from './TextField';

interface Props<T> {
  searchLabel: string;
  index: SearchIndex<T>;
  items: readonly T[];
  renderItem: (item: T) => ReactElement;
}

export function SearchableList<T>({ searchLabel, index, items, renderItem }: Props<T>): ReactNode {
  const { query, matches } = useSearch(index, items);
  return (
    <>
      <View style={styles.search}>
        <TextField
          label={searchLabel}
          icon="magnify"
          entry={query}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </View>
      {/* FlashList throws when a row reports its layout after a keystroke has shortened the data. */}
      <FlatList
        data={matches}
        // Keys by position let a keystroke update the rows instead of remounting them.
        keyExtractor={(_item, position) => String(position)}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="Nothing matches"
            message="Try fewer or different words."
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={3}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
