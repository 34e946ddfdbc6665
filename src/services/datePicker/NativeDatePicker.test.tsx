import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getPickerProps = () => (DateTimePicker as unknown as jest.Mock).mock.lastCall[0];

function buildPicker(onSelect = jest.fn()) {
  return <NativeDatePicker value="2027-03-14" onSelect={onSelect} onDismiss={jest.fn()} />;
}

test('the calendar opens on local midnight of the date', () => {
  render(buildPicker());
  expect(getPickerProps().value).toEqual(new Date(2027, 2, 14));
});

test('the latest handler receives the local calendar date', () => {
  const onSelect = jest.fn();
  render(buildPicker()).rerender(buildPicker(onSelect));
  getPickerProps().onValueChange({}, new Date(2027, 2, 20, 23, 59));
  expect(onSelect).toHaveBeenCalledWith('2027-03-20');
});

test('a render of the form changes no prop that would reset Android’s dialog', () => {
  const { rerender } = render(buildPicker());
  const firstProps = getPickerProps();
  rerender(buildPicker());
  expect(getPickerProps()).toEqual(firstProps);
});
