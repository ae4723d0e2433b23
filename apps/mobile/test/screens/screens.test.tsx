import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Platform,
  RefreshControl,
  StyleSheet,
} from 'react-native';
import PagerView from 'react-native-pager-view';
import { startTracking } from '@/features/detail';
import { buildRide } from '../support/builders';
import { advanceTime, renderApp, SAFE_AREA_INSETS } from '../support/renderApp';

const findTrainRow = () =>
  screen.findByRole('button', { name: /^08:12 London Paddington, On time/ });

function emitPagerEvent(name, nativeEvent) {
  fireEvent(screen.UNSAFE_getByType(PagerView), name, { nativeEvent });
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

function findAncestorStyle(element, property) {
  return (
    StyleSheet.flatten(element.props.style)?.[property] ??
    findAncestorStyle(element.parent, property)
  );
}

test.each([
  ['/', 'Your trains'],
  ['/planner', 'Plan a journey'],
  ['/detail', 'Tap a train on Home to track it'],
  ['/journey/new', 'New journey'],
  ['/journey/unknown', 'Journey not found'],
  ['/menu', 'Menu'],
  ['/credits', 'Data credits'],
  ['/privacy', 'Privacy'],
  ['/nowhere', 'Page not found'],
])('%s renders "%s"', async (url, heading) => {
  await renderApp(url);
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('pressing a train shows its stops in Detail', async () => {
  await renderApp();

  fireEvent.press(await findTrainRow());

  expect(await screen.findByText('Between Swindon and Reading')).toBeOnTheScreen();
  expect(screen).toHavePathname('/detail');
});

test('Detail hides its previous content until a newly tracked train has rendered', async () => {
  await renderApp('/detail');
  const rides = [buildRide('train', 'RDG 08:12', 'PAD 08:37')];

  act(() => startTracking({ journeyId: null, rides, legIndex: 0 }));

  expect(screen.getByText('Tap a train on Home to track it')).not.toBeVisible();
  await advanceTime(20);
  expect(screen.getByRole('heading', { name: '08:12 to Paddington' })).toBeVisible();
});

test('the station picker returns a station to the editor', async () => {
  await renderApp('/journey/new');

  fireEvent.press(screen.getByLabelText('Add a From station to leg 1'));
  fireEvent.changeText(screen.getByLabelText('Station name or code'), 'kings x');
  fireEvent.press(await screen.findByLabelText('London Kings Cross, KGX'));

  expect(await screen.findByLabelText('Remove London Kings Cross')).toBeOnTheScreen();
});

test('a blocked Save is announced to the screen reader', async () => {
  await renderApp('/journey/new');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(100);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Add the station you leave from.',
  );
});

test('the native pager turns the page with one haptic', async () => {
  await renderApp();

  emitPagerEvent('pageSelected', { position: 2 });

  expect(screen).toHavePathname('/detail');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a press during a native page drag is ignored', async () => {
  await renderApp();
  const row = await findTrainRow();

  emitPagerEvent('pageScrollStateChanged', { pageScrollState: 'dragging' });
  fireEvent.press(row);
  emitPagerEvent('pageScrollStateChanged', { pageScrollState: 'idle' });
  await advanceTime(1);

  expect(screen).toHavePathname('/');
});

test('pull to refresh requests the board again', async () => {
  const railApi = await renderApp();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(100);

  expect(railApi.getDepartures).toHaveBeenCalledTimes(2);
});

test('nothing polls in the background, and returning refreshes what is due', async () => {
  const railApi = await renderApp();

  setAppState('background');
  await advanceTime(5 * 60_000);
  expect(railApi.getDepartures).toHaveBeenCalledTimes(1);

  setAppState('active');
  await advanceTime(100);
  expect(railApi.getDepartures).toHaveBeenCalledTimes(2);
});

test('content and the bar stay inside the safe area', async () => {
  await renderApp();

  const [main] = screen.UNSAFE_getAllByProps({ role: 'main' });
  expect(findAncestorStyle(main, 'paddingTop')).toBe(SAFE_AREA_INSETS.top);
  expect(findAncestorStyle(screen.getByRole('tab', { name: 'Home' }), 'paddingBottom')).toBe(
    SAFE_AREA_INSETS.bottom,
  );
});

test('the editor shrinks to stay above the keyboard', async () => {
  await renderApp('/journey/new');
  const getContent = () =>
    screen.root.findAll((node) => node.type === 'View' && node.props.role === 'main').at(-1);
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

  fireEvent(getContent(), 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 59, height: 741 } },
  });
  await act(async () =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } }),
  );

  expect(getContent()).toHaveStyle({ paddingBottom: 300 });
});

test('the font size scales the bar’s labels too', async () => {
  await renderApp('/menu');

  fireEvent.press(screen.getByRole('radio', { name: 'Extra large' }));
  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Planner')).toHaveStyle({ fontSize: 12 * 1.3 });
});

test('the crash screen restarts the app with its journeys', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Storage is unavailable'));
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await findTrainRow()).toBeOnTheScreen();
  consoleError.mockRestore();
});
