import type { Station } from '@rightaway/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  CardSlice,
  Column,
  EmptyState,
  IconButton,
  List,
  SectionHeader,
  TextField,
} from '@/components/ui';
import { Tip } from '@/features/tips';
import { formatCount } from '@/services/format';
import { spacing } from '@/theme';
import { recentStationsStore } from '../model/pickerStore';
import { buildSearchIndex, MAX_QUERY_LENGTH, searchStations } from '../model/stationSearch';
import { useStations } from '../model/stationStore';
import { StationRow } from './StationRow';

const DRAW_DISTANCE = 250;
const MAIN_STATION_CODES = 'LST PAD WAT VIC LBG EUS KGX BHM MAN LDS GLC EDB CDF'.split(' ');

function SearchTip() {
  return <Tip message="Three-letter codes work too: try KGX." />;
}

export function StationSearch({ onSelect }: { onSelect: (crs: string) => void }) {
  const recentCodes = recentStationsStore.useValue((state) => state.crsCodes);
  const stations = useStations();
  const listRef = useRef<FlashListRef<Station>>(null);
  const [input, setInput] = useState('');
  const [isScrolled, setIsScrolled] = useState(false);
  const query = input.trim();

  const index = useMemo(() => buildSearchIndex(stations.values()), [stations]);
  const results = useMemo(() => {
    if (query) return searchStations(index, query);
    return [...new Set([...recentCodes, ...MAIN_STATION_CODES])].flatMap(
      (crs) => stations.get(crs) ?? [],
    );
  }, [index, query, recentCodes, stations]);
  const suggestionsTitle = recentCodes.length > 0 ? 'Recent and main stations' : 'Main stations';

  function changeInput(text: string) {
    setInput(text);
    if (isScrolled) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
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
            if (query && results[0]) onSelect(results[0].crs);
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
        // Every key press renders every drawn row, so none is drawn off screen until a scroll.
        drawDistance={isScrolled ? DRAW_DISTANCE : 0}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index: rowIndex }) => (
          <CardSlice isFirst={rowIndex === 0} isLast={rowIndex === results.length - 1}>
            <StationRow
              station={item}
              query={query}
              isRecent={recentCodes.includes(item.crs)}
              onSelect={onSelect}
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
        ListFooterComponent={SearchTip}
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
