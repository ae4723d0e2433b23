import { formatDay, MS_PER_DAY } from './calendar';
import { findMember, getMember, type FeedMember } from './feed-archive';
import { parseSlashedDay, readDay } from './fields';

/** Returns the day in a `HEADyyyymmdd` line, a `Generated:` comment or the MSN header. */
function parseHeaderDay(line: string): number | null {
  if (/^HEAD\d{8}/.test(line)) return readDay(line, 6);
  const date = /(?:Generated:|FILE-SPEC=).*?(\d\d\/\d\d\/\d+)/.exec(line)?.[1];
  return date === undefined ? null : parseSlashedDay(date);
}

/** Returns when the feed was generated, as YYYY-MM-DD. The date in the HD record is stale. */
export async function readFeedDate(members: readonly FeedMember[]): Promise<string> {
  for (const type of ['DAT', 'MSN'] as const) {
    const [day] = (await findMember(members, type)?.parseLines(parseHeaderDay)) ?? [];
    if (day !== undefined) return formatDay(day);
  }
  return formatDay(Math.floor(getMember(members, 'MCA').modifiedAt.getTime() / MS_PER_DAY));
}
