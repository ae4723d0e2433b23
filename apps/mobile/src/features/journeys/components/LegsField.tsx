import { useController, type Control } from 'react-hook-form';
import { AddChip, Card, Column, Row, Text, TextButton } from '@/components/ui';
import { MAX_LEGS, MAX_STATIONS_PER_SIDE, type LegStations } from '../model/journey';
import type { JourneyForm } from '../model/journeyForm';
import { StationChips } from './StationChips';

/** The legs are one form field, because each leg's validity depends on its neighbours. */
export function LegsField({ control }: { control: Control<JourneyForm> }) {
  const { field, formState } = useController({ control, name: 'legs' });
  const legs = field.value;

  function updateLeg(legIndex: number, changes: Partial<LegStations>) {
    field.onChange(legs.map((leg, index) => (index === legIndex ? { ...leg, ...changes } : leg)));
  }

  return (
    <>
      {legs.map((leg, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Text role="heading" aria-level={2} variant="cardTitle">
              Leg {index + 1}
            </Text>
            {legs.length > 1 && (
              <TextButton
                label="Remove"
                aria-label={`Remove leg ${index + 1}`}
                icon="trash-outline"
                tone="neutral"
                isInline
                onPress={() => field.onChange(legs.filter((other) => other !== leg))}
              />
            )}
          </Row>
          <StationChips
            caption={`From · up to ${MAX_STATIONS_PER_SIDE} stations`}
            addLabel={`Add a From station to leg ${index + 1}`}
            pickerTitle="Leaving from"
            crsCodes={leg.sourceCrs}
            error={formState.errors.legs?.[index]?.sourceCrs?.message}
            onChange={(sourceCrs) => updateLeg(index, { sourceCrs })}
          />
          <StationChips
            caption={
              index === legs.length - 1
                ? 'To · leave blank for every train'
                : 'To · where you change'
            }
            addLabel={`Add a To station to leg ${index + 1}`}
            pickerTitle="Going to"
            crsCodes={leg.destCrs}
            error={formState.errors.legs?.[index]?.destCrs?.message}
            onChange={(destCrs) => updateLeg(index, { destCrs })}
          />
        </Card>
      ))}
      {legs.length < MAX_LEGS && (
        <Column align="center">
          <AddChip
            label="Add a connecting leg"
            onPress={() =>
              field.onChange([...legs, { sourceCrs: legs.at(-1)?.destCrs ?? [], destCrs: [] }])
            }
          />
        </Column>
      )}
    </>
  );
}
