import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { parseCalendarDate } from '../../domain/dates';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(mode: 'date' | 'time', value: string, platform: 'ios' | 'android' = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <NativeDateTimePicker mode={mode} value={value} accessibilityLabel="Start" {...handlers} />,
  );
  return { ...handlers, nativeProps: DateTimePicker.mock.lastCall[0] };
}

describe('NativeDateTimePicker', () => {
  it("shows a time in UTC, whatever the device's time zone", () => {
    const { nativeProps } = renderPicker('time', '09:30');

    expect(nativeProps.timeZoneName).toBe('UTC');
    expect(nativeProps.value.toISOString()).toContain('T09:30');
  });

  it('reads the picked time in UTC', () => {
    const { nativeProps, onChange } = renderPicker('time', '09:30');

    nativeProps.onValueChange({}, new Date('2001-01-10T23:05:00Z'));

    expect(onChange).toHaveBeenCalledWith('23:05', false);
  });

  it.each([
    ['2027-01-08', '2027-01-20', false],
    ['2027-01-08', '2027-06-03', false],
    ['2027-01-08', '2027-06-08', true],
    ['2027-01-08', '2028-01-08', true],
    ['2027-01-31', '2027-02-28', true],
  ])('reports a change from %s to %s with isProvisional = %s', (value, date, isProvisional) => {
    const { nativeProps, onChange } = renderPicker('date', value);

    nativeProps.onValueChange({}, parseCalendarDate(date));

    expect(onChange).toHaveBeenCalledWith(date, isProvisional);
  });

  it('stays open after a change on iOS', () => {
    const { nativeProps, onClose } = renderPicker('date', '2027-01-08');

    nativeProps.onValueChange({}, parseCalendarDate('2027-06-03'));

    expect(onClose).not.toHaveBeenCalled();
  });

  it("closes with a final date when Android's dialog is confirmed", () => {
    const { nativeProps, onChange, onClose } = renderPicker('date', '2027-01-08', 'android');

    nativeProps.onValueChange({}, parseCalendarDate('2027-06-08'));

    expect(onClose).toHaveBeenCalled();
    expect(onChange).toHaveBeenCalledWith('2027-06-08', false);
  });

  it("closes without a change when Android's dialog is cancelled", () => {
    const { nativeProps, onChange, onClose } = renderPicker('date', '2027-01-08', 'android');

    nativeProps.onDismiss();

    expect(onClose).toHaveBeenCalled();
    expect(onChange).not.toHaveBeenCalled();
  });
});
