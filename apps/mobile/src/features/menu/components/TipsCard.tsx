import { Card, Divider, ListRow, ProgressBar, Switch } from '@/components/ui';
import {
  EXPERT_JOURNEY_COUNT,
  EXPERT_LAUNCH_COUNT,
  settingsStore,
  type Settings,
} from '@/features/settings';
import { formatCount } from '@/services/format';

function describeProgress({ expert, launchCount, journeysSavedCount }: Settings): string {
  if (expert) return 'You have reached Expert User status';
  const remainingLaunches = EXPERT_LAUNCH_COUNT - launchCount;
  const remainingJourneys = EXPERT_JOURNEY_COUNT - journeysSavedCount;
  const steps = [
    remainingLaunches > 0 && formatCount(remainingLaunches, 'more launch', 'more launches'),
    remainingJourneys > 0 && formatCount(remainingJourneys, 'more journey'),
  ];
  return `${steps.filter(Boolean).join(' and ')} to go`;
}

export function TipsCard() {
  const settings = settingsStore.useValue((state) => state);
  return (
    <Card>
      <ListRow
        icon="bulb-outline"
        title="Show tips"
        caption={
          settings.expert ? 'Short hints around the app' : 'Expert Users can switch tips off'
        }
      >
        <Switch
          label="Show tips"
          value={settings.tipsEnabled}
          disabled={!settings.expert}
          onChange={(tipsEnabled) => settingsStore.update({ tipsEnabled })}
        />
      </ListRow>
      <Divider />
      <ListRow
        icon={settings.expert ? 'ribbon' : 'ribbon-outline'}
        title="Expert User"
        caption={describeProgress(settings)}
      />
      <ProgressBar label="App launches" value={settings.launchCount} max={EXPERT_LAUNCH_COUNT} />
      <ProgressBar
        label="Journeys saved"
        value={settings.journeysSavedCount}
        max={EXPERT_JOURNEY_COUNT}
      />
    </Card>
  );
}
