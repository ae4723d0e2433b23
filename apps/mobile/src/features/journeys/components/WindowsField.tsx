import { useController, type Control } from 'react-hook-form';
import {
  AddChip,
  Card,
  CheckChip,
  Column,
  DateTimeField,
  Divider,
  FieldError,
  IconButton,
  Row,
  Text,
} from '@/components/ui';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';
import type { WindowTimes } from '../model/journey';
import { MAX_WINDOWS, type JourneyForm } from '../model/journeyForm';
import { weekdays } from '../model/journeyText';

const NEW_WINDOW: WindowTimes = { start: '07:00', end: '09:00', days: [1, 2, 3, 4, 5] };

function toggleDay(days: number[], day: number): number[] {
  return days.includes(day)
    ? days.filter((other) => other !== day)
    : [...days, day].sort((a, b) => a - b);
}

function TimeField(props: { label: string; value: string; onChange: (value: string) => void }) {
  const { isCompact } = useTheme();
  return (
    <DateTimeField mode="time" style={useStyles().timeField} {...props}>
      <Text variant={isCompact ? 'timeSmall' : 'time'} align="center">
        {props.value}
      </Text>
    </DateTimeField>
  );
}

export function WindowsField({ control }: { control: Control<JourneyForm> }) {
  const { field, formState } = useController({ control, name: 'windows' });
  const windows = field.value;

  function updateWindow(windowIndex: number, changes: Partial<WindowTimes>) {
    field.onChange(
      windows.map((window, index) => (index === windowIndex ? { ...window, ...changes } : window)),
    );
  }

  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="cardTitle" shrink>
          When you travel
        </Text>
        <AddChip
          label="Add"
          aria-label="Add a time window"
          disabled={windows.length >= MAX_WINDOWS}
          onPress={() => field.onChange([...windows, { ...NEW_WINDOW }])}
        />
      </Row>
      {windows.length === 0 && (
        <Text variant="caption" color="textCaption">
          At these times the journey opens by itself, near the top of Home.
        </Text>
      )}
      {windows.map((window, index) => (
        <Column key={index} role="group" aria-label={`Time window ${index + 1}`} gap="md">
          {index > 0 && <Divider />}
          <Row>
            <TimeField
              label="Start time"
              value={window.start}
              onChange={(start) => updateWindow(index, { start })}
            />
            <Text variant="caption" color="textCaption">
              to
            </Text>
            <TimeField
              label="End time"
              value={window.end}
              onChange={(end) => updateWindow(index, { end })}
            />
            <IconButton
              label={`Remove time window ${index + 1}`}
              icon="trash-outline"
              isPlain
              onPress={() => field.onChange(windows.filter((other) => other !== window))}
            />
          </Row>
          {window.end < window.start && (
            <Text variant="caption" color="textCaption">
              Runs past midnight, into the next day.
            </Text>
          )}
          <FieldError message={formState.errors.windows?.[index]?.end?.message} />
          <Row wrap gap="xxs">
            {weekdays.map(({ day, name }) => (
              <CheckChip
                key={day}
                label={name.slice(0, 2)}
                aria-label={name}
                isChecked={window.days.includes(day)}
                onPress={() => updateWindow(index, { days: toggleDay(window.days, day) })}
              />
            ))}
          </Row>
          <FieldError message={formState.errors.windows?.[index]?.days?.message} />
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeField: {
    flex: 1,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
