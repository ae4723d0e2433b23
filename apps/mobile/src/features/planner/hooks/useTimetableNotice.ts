import { MS_PER_MINUTE } from '@rightaway/shared';
import { useQuery } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useSettledFocus } from '@/services/pageTurn';
import { formatDate } from '@/services/format';
import { useRailApi } from '@/services/railApi';
import { getUkDateTime } from '@/services/ukTime';

const MAX_CURRENT_AGE_DAYS = 2;
const READINESS_STALE_MS = 60 * MS_PER_MINUTE;

/** Returns "Timetable from 5 January" when the server's timetable is old, and otherwise null. */
export function useTimetableNotice(now: number): string | null {
  const railApi = useRailApi();
  const { data } = useQuery({
    queryKey: ['readiness'],
    queryFn: () => railApi.getReadiness(),
    enabled: useSettledFocus(),
    staleTime: READINESS_STALE_MS,
  });
  if (!data) return null;
  const ageDays = differenceInCalendarDays(
    parseISO(getUkDateTime(now).date),
    parseISO(data.timetableDate),
  );
  return ageDays > MAX_CURRENT_AGE_DAYS
    ? `Timetable from ${formatDate(data.timetableDate, 'd MMMM')}`
    : null;
}
