import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Shown for a platform, operator or carriage count that the provider does not give. */
export const UNKNOWN_VALUE = '—';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the given facts with dots. A line never breaks between a number and its unit. */
export function formatFacts(facts: readonly (string | null | false)[]): string {
  return facts
    .filter(Boolean)
    .join(' · ')
    .replace(/(\d) (?=[a-z])/g, '$1\u00A0');
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Formats the calendar date `isoDate` ("YYYY-MM-DD") with a date-fns `pattern`. */
export function formatDate(isoDate: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(isoDate), pattern);
}

/** Returns "45 min" or "2 h 05". */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
}
