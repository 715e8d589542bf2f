import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  getKey: (item: T) => string;
  renderItem: (item: T) => ReactElement;
}

export function SearchableList<T>({
  searchLabel,
  index,
  items,
  getKey,
  renderItem,
}: Props<T>): ReactNode {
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
      <FlashList
        data={matches}
        keyExtractor={getKey}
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
        // Otherwise a new first item would be added above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
