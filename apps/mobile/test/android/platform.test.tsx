import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { renderApp } from '../support/renderApp';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('hardware Back goes to Home, whichever pages were visited', async () => {
  await renderApp('/planner');
  fireEvent.press(screen.getByRole('tab', { name: 'Detail' }));

  await pressHardwareBack();

  expect(screen).toHavePathname('/');
  expect(exitApp).not.toHaveBeenCalled();
});

test('hardware Back on Home leaves the app', async () => {
  await renderApp('/detail');
  fireEvent.press(screen.getByRole('tab', { name: 'Home' }));

  await pressHardwareBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('hardware Back asks before it discards an edited journey', async () => {
  await renderApp('/journey/new');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Typed');

  await pressHardwareBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a time chosen in the 24-hour dialog reaches the form', async () => {
  await renderApp('/planner');

  fireEvent.press(screen.getByRole('button', { name: 'Time' }));
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  await act(async () => dialog.onValueChange({}, new Date('2020-01-15T17:45')));

  expect(dialog).toMatchObject({ mode: 'time', is24Hour: true });
  expect(screen.getByText('17:45')).toBeOnTheScreen();
});
