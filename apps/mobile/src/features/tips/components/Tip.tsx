import { Banner } from '@/components/ui';
import { settingsStore } from '@/features/settings';
import { spacing } from '@/theme';

export function Tip({ message }: { message: string }) {
  const isEnabled = settingsStore.useValue((settings) => settings.tipsEnabled);
  if (!isEnabled) return null;
  return (
    <Banner
      role="note"
      aria-label="Tip"
      tone="brand"
      icon="bulb-outline"
      message={message}
      style={{ borderBottomLeftRadius: spacing.xs }}
    />
  );
}
