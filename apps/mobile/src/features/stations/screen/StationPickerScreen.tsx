import type { FlashListRef } from '@shopify/flash-list';
import type { Station } from '@rightaway/shared';
import { Redirect, router, useNavigation } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  CardSlice,
  Column,
  EmptyState,
  IconButton,
  List,
  Screen,
  SectionHeader,
  StackHeader,
  TextField,
} from '@/components/ui';
import { Tip } from '@/features/tips';
import { spacing } from '@/theme';
import { StationRow } from '../components/StationRow';
import { addRecentStation, recentStationsStore, usePickerStore } from '../model/pickerStore';
import { buildSearchIndex, MAX_QUERY_LENGTH, searchStations } from '../model/stationSearch';
import { useStations } from '../model/stationStore';

export function StationPickerScreen() {
  const navigation = useNavigation();
  const request = usePickerStore((state) => state.request);
  const recentCodes = recentStationsStore.useValue((state) => state.crsCodes);
  const stations = useStations();
  const listRef = useRef<FlashListRef<Station>>(null);
  const [input, setInput] = useState('');
  const query = input.trim();

  const index = useMemo(() => buildSearchIndex(stations.values()), [stations]);
  const results = useMemo(
    () =>
      query ? searchStations(index, query) : recentCodes.flatMap((crs) => stations.get(crs) ?? []),
    [index, query, recentCodes, stations],
  );

  // Opened by its URL, the picker has no form to return a station to.
  if (!request) return <Redirect href="/" />;

  function changeInput(text: string) {
    setInput(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectStation(crs: string) {
    // A second tap during the closing transition would also pop the form below.
    if (!navigation.isFocused()) return;
    router.back();
    request?.onSelect(crs);
    addRecentStation(crs);
  }

  return (
    <Screen>
      <StackHeader title={request.title} />
      <Column gap="md" style={styles.search}>
        <TextField
          label="Station name or code"
          placeholder="Station name or code"
          icon="search"
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          maxLength={MAX_QUERY_LENGTH}
          value={input}
          onChangeText={changeInput}
          onSubmitEditing={() => {
            if (query && results[0]) selectStation(results[0].crs);
          }}
          trailing={
            input !== '' && (
              <IconButton
                label="Clear"
                icon="close-circle"
                isPlain
                onPress={() => changeInput('')}
              />
            )
          }
        />
        {!query && results.length > 0 && <SectionHeader title="Recent" icon="time-outline" />}
      </Column>
      <List
        ref={listRef}
        data={results}
        keyExtractor={(station) => station.crs}

        maintainVisibleContentPosition={{ disabled: true }}

        renderItem={({ item, index: rowIndex }) => (
          <CardSlice isFirst={rowIndex === 0} isLast={rowIndex === results.length - 1}>
            <StationRow station={item} query={query} onSelect={selectStation} />
          </CardSlice>
        )}
        ListEmptyComponent={
          query ? (
            <EmptyState
              illustration="stopSignal"
              title="No station found"
              message="Check the spelling, or try just the first few letters."
            />
          ) : (
            <EmptyState
              illustration="platform"
              title="Find a station"
              message="Start typing to search every station in Great Britain."
            />
          )
        }
        ListFooterComponent={<Tip message="Three-letter codes work too: try KGX." />}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
