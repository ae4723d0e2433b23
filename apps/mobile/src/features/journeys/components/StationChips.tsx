import { AddChip, Column, FieldError, RemovableChip, Row, Text } from '@/components/ui';
import { getStationName, openStationPicker, useStations } from '@/features/stations';
import { MAX_STATIONS_PER_SIDE } from '../model/journey';

interface StationChipsProps {
  caption: string;
  addLabel: string;
  pickerTitle: string;
  crsCodes: string[];
  error: string | undefined;
  onChange: (crsCodes: string[]) => void;
}

export function StationChips({
  caption,
  addLabel,
  pickerTitle,
  crsCodes,
  error,
  onChange,
}: StationChipsProps) {
  const stations = useStations();
  const addStation = (crs: string) => onChange([...new Set([...crsCodes, crs])]);
  return (
    <Column gap="xs">
      <Text variant="caption" color="textCaption">
        {caption}
      </Text>
      <Row wrap>
        {crsCodes.map((crs) => (
          <RemovableChip
            key={crs}
            label={getStationName(stations, crs)}
            onPress={() => onChange(crsCodes.filter((code) => code !== crs))}
          />
        ))}
        <AddChip
          label="Add"
          aria-label={addLabel}
          disabled={crsCodes.length >= MAX_STATIONS_PER_SIDE}
          onPress={() => openStationPicker({ title: pickerTitle, onSelect: addStation })}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
