import { getUkDateTime } from '@/services/ukTime';

const HOUR_MS = 3_600_000;

test('getUkDateTime agrees with Intl for every hour of seven years', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/London',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const mismatches = [];
  for (let epochMs = Date.UTC(2027, 0); epochMs < Date.UTC(2034, 0); epochMs += HOUR_MS) {
    const { date, time } = getUkDateTime(epochMs);
    if (`${date} ${time}` !== formatter.format(epochMs)) mismatches.push(epochMs);
  }
  expect(mismatches).toEqual([]);
});
