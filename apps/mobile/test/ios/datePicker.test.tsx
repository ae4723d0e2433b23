import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

async function openDatePicker() {
  await renderApp('/planner');
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
  await screen.findByRole('button', { name: 'Done' });
  return screen.UNSAFE_getByType(DateTimePicker);
}

test('the inline date picker ends at day 90', async () => {
  const picker = await openDatePicker();

  expect(picker.props).toMatchObject({
    display: 'inline',
    minimumDate: new Date('2027-01-12T00:00'),
    maximumDate: new Date('2027-04-12T23:59'),
  });
});

test('a date chosen in the inline picker reaches the form', async () => {
  const picker = await openDatePicker();

  fireEvent(picker, 'valueChange', {}, new Date('2027-01-16T12:00'));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('Sat 16 Jan')).toBeOnTheScreen();
});
