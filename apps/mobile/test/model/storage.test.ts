import AsyncStorage from '@react-native-async-storage/async-storage';
import { trackingStore } from '@/features/detail';
import {
  deleteJourney,
  loadJourneys,
  openJourneysStore,
  saveJourney,
  useJourneyStore,
} from '@/features/journeys/model/journeyStore';
import { plannerStore } from '@/features/planner/model/plannerStore';
import { incrementCounter, settingsStore } from '@/features/settings';
import { recentStationsStore } from '@/features/stations';
import { QUERY_CACHE_KEY } from '@/services/storage';
import { useToastStore } from '@/services/toast';
import { buildLegs } from '../support/builders';
import version1Records from '../support/storage-version-1.json';

const form = { name: 'To work', spotlight: false, legs: buildLegs('RDG>PAD'), windows: [] };
const getJourneys = () => useJourneyStore.getState().journeys;

beforeEach(async () => {
  // A load waits for the previous test's writes, so storage is cleared after one.
  await Promise.all([settingsStore.load(), openJourneysStore.load()]);
  await AsyncStorage.clear();
  await Promise.all([settingsStore.load(), loadJourneys()]);
});

describe('format version 1', () => {
  beforeEach(() =>
    AsyncStorage.multiSet(
      Object.entries(version1Records).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );

  test('a journey opens whole', async () => {
    await loadJourneys();
    expect(getJourneys()).toEqual([version1Records['rightaway/journey/j1'].data]);
  });

  test.each([
    ['settings', settingsStore],
    ['open-journeys', openJourneysStore],
    ['recent-stations', recentStationsStore],
    ['planner', plannerStore],
    ['tracking', trackingStore],
  ])('the %s record opens whole', async (name, store) => {
    await store.load();
    expect(store.getState()).toEqual(version1Records[`rightaway/${name}`].data);
  });

  test('a planner record that names its time `when` opens whole', async () => {
    const { dateTime, ...rest } = version1Records['rightaway/planner'].data;
    const record = { version: 1, data: { ...rest, when: dateTime } };
    await AsyncStorage.setItem('rightaway/planner', JSON.stringify(record));

    await plannerStore.load();

    expect(plannerStore.getState()).toEqual({ ...rest, dateTime });
  });

  test('a tracking record without `trackedAtMs` opens whole', async () => {
    const { data } = version1Records['rightaway/tracking'];
    const record = { version: 1, data: { ...data, trackedAtMs: undefined } };
    await AsyncStorage.setItem('rightaway/tracking', JSON.stringify(record));

    await trackingStore.load();

    expect(trackingStore.getState()).toEqual({ ...data, trackedAtMs: 0 });
  });
});

test.each([
  ['cut-off JSON', '{"version":1,"da'],
  ['a later format version', '{"version":2,"data":{}}'],
])('a journey with %s is kept unchanged while others are saved', async (_, text) => {
  await AsyncStorage.setItem('rightaway/journey/unreadable', text);

  await saveJourney(form, undefined);
  await loadJourneys();

  expect(useJourneyStore.getState()).toMatchObject({
    journeys: [{ name: 'To work' }],
    unreadableCount: 1,
  });
  expect(await AsyncStorage.getItem('rightaway/journey/unreadable')).toBe(text);
});

test('unreadable settings are copied aside before they are replaced', async () => {
  await AsyncStorage.setItem('rightaway/settings', 'damaged');
  await settingsStore.load();

  incrementCounter('launchCount');
  await settingsStore.load();

  const backupKey = (await AsyncStorage.getAllKeys()).find((key) =>
    key.includes('unreadable/settings'),
  );
  expect(await AsyncStorage.getItem(backupKey)).toBe('damaged');
});

test('full storage gives up the query cache to save a journey', async () => {
  await AsyncStorage.setItem(QUERY_CACHE_KEY, 'large');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Storage is full'));

  await saveJourney(form, undefined);

  expect(getJourneys()).toHaveLength(1);
  expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toBeNull();
});

test('a setting that cannot be stored is reported', async () => {
  const error = new Error('Storage is full');
  AsyncStorage.multiSet.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  settingsStore.update({ fontScale: 'xl' });
  await settingsStore.load();

  expect(useToastStore.getState().toast.message).toContain('could not be saved');
});

test('journeysSavedCount ignores edits and deletions', async () => {
  await saveJourney(form, undefined);
  await saveJourney(form, getJourneys()[0]);
  await deleteJourney(getJourneys()[0].id);

  expect(settingsStore.getState().journeysSavedCount).toBe(1);
});

test.each([
  [{ launchCount: 18, journeysSavedCount: 3 }, false],
  [{ launchCount: 19, journeysSavedCount: 2 }, false],
  [{ launchCount: 19, journeysSavedCount: 3 }, true],
  [{ launchCount: 0, journeysSavedCount: 0, expert: true }, true],
])('after a launch with %j, Expert status is %s', (settings, expected) => {
  settingsStore.update(settings);

  incrementCounter('launchCount');

  expect(settingsStore.getState().expert).toBe(expected);
});
