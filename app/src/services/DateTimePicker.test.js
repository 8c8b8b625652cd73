import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickedDate = new Date(2027, 11, 18);
const pickedDateTime = new Date(2027, 11, 18, 8, 30);

function renderPicker(mode) {
  const onChange = jest.fn();
  render(
    <DateTimePicker
      mode={mode}
      value={new Date(2027, 0, 1)}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  return onChange;
}

async function pickInNativePicker(date) {
  const picker = Platform.OS === 'ios' ? NativePicker : DateTimePickerAndroid.open;
  await act(async () => picker.mock.lastCall[0].onValueChange({}, date));
}

test('reports the picked date', async () => {
  const onChange = renderPicker('date');

  await pickInNativePicker(pickedDate);

  expect(onChange.mock.calls).toEqual([[pickedDate]]);
});

test('ends with the picked date and time', async () => {
  const onChange = renderPicker('datetime');

  await pickInNativePicker(pickedDate);
  await pickInNativePicker(pickedDateTime);

  expect(onChange).toHaveBeenLastCalledWith(pickedDateTime);
});
