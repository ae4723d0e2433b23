import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  DateTimeField,
  Divider,
  FieldError,
  FormRow,
  IconButton,
  Row,
  SegmentedControl,
  TextButton,
  Touchable,
} from '@/components/ui';
import { getStationName, openStationPicker, useStations } from '@/features/stations';
import { formatDate } from '@/services/format';
import { getUkDateTime } from '@/services/ukTime';
import {
  getMaxPlanDate,
  resolveDateTime,
  type PlannerErrors,
  type PlannerForm,
} from '../model/plannerForm';
import { plannerStore } from '../model/plannerStore';

const directionOptions = [
  { value: false, label: 'Departing' },
  { value: true, label: 'Arriving' },
];

const stationFields = {
  fromCrs: { label: 'From', icon: 'radio-button-on', pickerTitle: 'Leaving from' },
  toCrs: { label: 'To', icon: 'flag-outline', pickerTitle: 'Going to' },
} as const;

function StationField({ name, crs }: { name: keyof typeof stationFields; crs: string | null }) {
  const stations = useStations();
  const { label, icon, pickerTitle } = stationFields[name];
  const value = crs ? getStationName(stations, crs) : 'Choose a station';
  const onSelect = (selectedCrs: string) => plannerStore.update({ [name]: selectedCrs });
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      style={styles.stationField}
      onPress={() => openStationPicker({ title: pickerTitle, onSelect })}
    >
      <FormRow icon={icon} label={label} value={value} isPlaceholder={!crs} />
    </Touchable>
  );
}

interface PlannerFormCardProps extends PropsWithChildren {
  form: PlannerForm;
  errors: PlannerErrors;
  now: number;
}

/** Its child is the submit button. */
export function PlannerFormCard({ form, errors, now, children }: PlannerFormCardProps) {
  const today = getUkDateTime(now).date;
  const dateTime = resolveDateTime(form, now);
  return (
    <Card>
      <Row>
        <StationField name="fromCrs" crs={form.fromCrs} />
        <IconButton
          label="Swap stations"
          icon="swap-vertical"
          onPress={() => plannerStore.update({ fromCrs: form.toCrs, toCrs: form.fromCrs })}
        />
      </Row>
      <Divider />
      <Row>
        <StationField name="toCrs" crs={form.toCrs} />
      </Row>
      <FieldError message={errors.stations} />
      <Divider />
      <Row wrap>
        <DateTimeField
          label="Date"
          mode="date"
          value={dateTime.date}
          minDate={today}
          maxDate={getMaxPlanDate(now)}
          style={styles.dateField}
          onChange={(date) => plannerStore.update({ dateTime: { ...dateTime, date } })}
        >
          <FormRow
            icon="calendar-outline"
            label="Date"
            value={dateTime.date === today ? 'Today' : formatDate(dateTime.date)}
          />
        </DateTimeField>
        <DateTimeField
          label="Time"
          mode="time"
          value={dateTime.time}
          style={styles.timeField}
          onChange={(time) => plannerStore.update({ dateTime: { ...dateTime, time } })}
        >
          <FormRow
            icon="time-outline"
            label="Time"
            value={form.dateTime || form.arriveBy ? dateTime.time : 'Now'}
          />
        </DateTimeField>
      </Row>
      <FieldError message={errors.dateTime} />
      {form.dateTime && (
        <TextButton
          label="Leave now instead"
          icon="flash-outline"
          isInline
          onPress={() => plannerStore.update({ dateTime: null, arriveBy: false })}
        />
      )}
      <SegmentedControl
        label="Departing or arriving"
        options={directionOptions}
        value={form.arriveBy}
        onChange={(arriveBy) => plannerStore.update({ arriveBy })}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  stationField: { flex: 1 },
  dateField: { flexGrow: 1, minWidth: 150 },
  timeField: { flexGrow: 1, minWidth: 90 },
});
