import {render} from '@testing-library/react-native';
import NativeDatePicker from 'react-native-date-picker';
import {DatePicker} from '../../src/Adapters/DatePicker';
import {parseIsoDate} from '../../src/Services/localTime';

jest.mock('react-native-date-picker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));

function renderWheels(props) {
  render(<DatePicker language="th" {...props} />);
  return NativeDatePicker.mock.lastCall[0];
}

test('wheels show the calendar day in the time zone of the phone', () => {
  const {date} = renderWheels({
    mode: 'date',
    value: parseIsoDate('2027-12-03'),
  });

  expect(date.toDateString()).toBe('Fri Dec 03 2027');
});

test.each([0, 23])('date picked at hour %i is that calendar day', hour => {
  const onChange = jest.fn();
  const {onDateChange} = renderWheels({mode: 'date', value: 0, onChange});

  onDateChange(new Date(2027, 9, 10, hour));

  expect(onChange).toHaveBeenCalledWith(parseIsoDate('2027-10-10'));
});

test('time keeps its minutes through the wheels', () => {
  const onChange = jest.fn();
  const {date, onDateChange} = renderWheels({
    mode: 'time',
    value: 1145,
    onChange,
  });

  onDateChange(date);

  expect(onChange).toHaveBeenCalledWith(1145);
});
