import { Banner, TextButton } from '@/components/ui';
import type { FailureKind } from '@/services/railApi';
import { spacing } from '@/theme';
import { failureTexts } from '../model/freshness';

interface StaleBannerProps {
  notice: string;
  failure: FailureKind;
  onRetry: () => void;
}

export function StaleBanner({ notice, failure, onRetry }: StaleBannerProps) {
  const { label } = failureTexts[failure];
  return (
    <Banner
      role="status"
      tone="amber"
      icon="cloud-offline-outline"
      title={notice}
      style={{ marginHorizontal: spacing.lg, marginBottom: spacing.sm }}
      action={
        <TextButton
          label={label}
          aria-label={`${label}. Try again`}
          trailingIcon="refresh"
          tone="amber"
          onPress={onRetry}
        />
      }
    />
  );
}
