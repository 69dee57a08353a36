import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { TimePicker } from './TimePicker';

const { RNCTimePicker } = NativeModules;
const onChange = jest.fn();
const expectedTimestamp = Date.parse('2000-01-01T00:30Z');

beforeEach(() => {
  render(<TimePicker label="الموعد" time="00:30" colorScheme="dark" onChange={onChange} />);
});

if (Platform.OS === 'ios') {
  it('shows the time in UTC, where daylight saving cannot shift it', () => {
    expect(screen.getByLabelText('الموعد').props).toMatchObject({
      date: expectedTimestamp,
      timeZoneName: 'UTC',
    });
  });
} else {
  beforeEach(async () => {
    RNCTimePicker.open.mockResolvedValueOnce({ action: 'dismissedAction' });
    await act(async () => fireEvent.press(screen.getByLabelText('الموعد')));
  });

  it('opens the dialog in UTC, where daylight saving cannot shift the time', () => {
    expect(RNCTimePicker.open.mock.lastCall[0]).toMatchObject({
      value: expectedTimestamp,
      timeZoneName: 'UTC',
    });
  });

  it('keeps the time when the dialog is dismissed', () => {
    expect(onChange).not.toHaveBeenCalled();
  });
}
