import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { saveJourney } from '@/features/journeys/model/journeyStore';
import { AppRoot } from '@/features/shell';
import * as rootLayout from '../../app/_layout';
import { buildLegs, buildReply, buildService, buildSummary, toEpochMs } from './builders';

export const SAFE_AREA_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function createFakeRailApi() {
  return {
    getDepartures: jest
      .fn()
      .mockResolvedValue(buildReply([buildSummary('train', 'RDG 08:12', 'PAD 08:37')])),
    getService: jest
      .fn()
      .mockResolvedValue(buildService(['SWI 07:39, passed', 'RDG 08:12', 'PAD 08:37'])),
    getStations: jest.fn().mockResolvedValue(null),
    getReadiness: jest.fn().mockResolvedValue({ timetableDate: '2027-01-12' }),
    planRoutes: jest.fn().mockResolvedValue([]),
    checkHealth: jest.fn().mockResolvedValue(undefined),
  };
}

export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Renders the real routes at 08:00, with one saved journey and a fake `RailApi`. */
export async function renderApp(initialUrl = '/') {
  await saveJourney(
    { name: 'To work', spotlight: true, legs: buildLegs('RDG>PAD'), windows: [] },
    undefined,
  );
  const railApi = createFakeRailApi();
  const RootLayout = () => (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <AppRoot railApi={railApi} />
    </SafeAreaInsetsContext>
  );

  jest.useFakeTimers({ now: toEpochMs('08:00') });
  const routes = {
    appDir: path.join(__dirname, '../../app'),
    overrides: { _layout: { ...rootLayout, default: RootLayout } },
  };
  renderRouter(routes, { initialUrl });
  await screen.findAllByRole('heading');
  await advanceTime(1000);
  return railApi;
}
