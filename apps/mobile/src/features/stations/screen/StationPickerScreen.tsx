import type { FlashListRef } from '@shopify/flash-list';
import type { Station } from '@rightaway/shared';
import { router, useNavigation } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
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
import { formatCount } from '@/services/format';
import { spacing } from '@/theme';
import { StationRow } from '../components/StationRow';
import { addRecentStation, recentStationsStore, usePickerStore } from '../model/pickerStore';
import { buildSearchIndex, MAX_QUERY_LENGTH, searchStations } from '../model/stationSearch';
import { useStations } from '../model/stationStore';

/** Every key press renders the list again, so few rows are drawn beyond the screen. */
const DRAW_DISTANCE = 60;
const MAIN_STATION_CODES = 'LST PAD WAT VIC LBG EUS KGX BHM MAN LDS GLC EDB CDF'.split(' ');

export function StationPickerScreen() {
  const navigation = useNavigation();
  const [request] = useState(() => usePickerStore.getState().request);
  const recentCodes = recentStationsStore.useValue((state) => state.crsCodes);
  const stations = useStations();
  const listRef = useRef<FlashListRef<Station>>(null);
  const [input, setInput] = useState('');
  const query = input.trim();

  const index = useMemo(() => buildSearchIndex(stations.values()), [stations]);
  const results = useMemo(() => {
    if (query) return searchStations(index, query);
    return [...new Set([...recentCodes, ...MAIN_STATION_CODES])].flatMap(
      (crs) => stations.get(crs) ?? [],
    );
  }, [index, query, recentCodes, stations]);

  // A request is used once: its callback holds the form as it was when the picker opened.
  useEffect(() => usePickerStore.setState({ request: null }), []);

  // Opened by its URL or the browser's Forward, the picker has no form to return a station to.
  useEffect(() => {
    if (!request) router.back();
  }, [request]);
  if (!request) return null;

  const suggestionsTitle = recentCodes.length > 0 ? 'Recent and main stations' : 'Main stations';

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
        <SectionHeader title={query ? formatCount(results.length, 'station') : suggestionsTitle} />
      </Column>
      <List
        ref={listRef}
        data={results}

        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}

        renderItem={({ item, index: rowIndex }) => (
          <CardSlice isFirst={rowIndex === 0} isLast={rowIndex === results.length - 1}>
            <StationRow
              station={item}
              query={query}
              isRecent={recentCodes.includes(item.crs)}
              onSelect={selectStation}
            />
          </CardSlice>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="stopSignal"
            title="No station found"
            message="Check the spelling, or try just the first few letters."
          />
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
