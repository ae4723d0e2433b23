import { Banner, TextButton } from '@/components/ui';
import { RailApiError } from '@/services/railApi';
import { DATE_TOO_FAR, TIME_IN_PAST } from '../model/plannerForm';

const messageByCode: Partial<Record<string, string>> = {
  time_in_past: TIME_IN_PAST,
  date_too_far: DATE_TOO_FAR,
  unknown_station: 'One of these stations is no longer in the timetable.',
  no_timetable: 'The timetable is not ready yet.',
};

function getMessage(error: Error): string {
  const { kind, code } = error instanceof RailApiError ? error : new RailApiError('unavailable');
  if (kind === 'timeout') return 'The search took too long.';
  return messageByCode[code ?? ''] ?? 'The planner is not available just now.';
}

export function PlanFailure({ error, onRetry }: { error: Error; onRetry: () => void }) {
  return (
    <Banner
      role="alert"
      tone="amber"
      icon="alert-circle-outline"
      title={getMessage(error)}
      action={
        <TextButton label="Try again" tone="amber" trailingIcon="refresh" onPress={onRetry} />
      }
    />
  );
}
