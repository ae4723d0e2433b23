import { TextButton } from '@/components/ui';
import { stopTracking } from '../model/trackingStore';

export function StopTrackingButton() {
  return (
    <TextButton
      label="Stop tracking"
      icon="close-circle-outline"
      tone="neutral"
      onPress={stopTracking}
    />
  );
}
