import { View } from 'react-native';
import { Card, Divider, ListRow, SegmentedControl } from '@/components/ui';
import { settingsStore } from '@/features/settings';
import { TrainRow, type TrainRowView } from '@/features/trains';

const fontScaleOptions = [
  { value: 's', label: 'Small' },
  { value: 'm', label: 'Medium' },
  { value: 'l', label: 'Large' },
  { value: 'xl', label: 'Extra large' },
] as const;

const previewRow: TrainRowView = {
  time: '08:02',
  status: { label: 'On time', tone: 'green' },
  title: 'London Paddington',
  lines: ['Arr 08:27 · GWR · 9 carriages'],
  badges: [{ label: 'Example', tone: 'neutral' }],
  platform: { mode: 'train', number: '10', hasChanged: false },
  isCancelled: false,
  isPast: false,
};

export function FontSizeCard() {
  const fontScale = settingsStore.useValue((settings) => settings.fontScale);
  return (
    <Card>
      <ListRow icon="text-outline" title="Font size" caption="Dark mode follows your phone" />
      <SegmentedControl
        label="Font size"
        options={fontScaleOptions}
        value={fontScale}
        onChange={(value) => settingsStore.update({ fontScale: value })}
      />
      <Divider />
      <View accessible role="img" aria-label="An example train in the chosen font size">
        <TrainRow view={previewRow} />
      </View>
    </Card>
  );
}
