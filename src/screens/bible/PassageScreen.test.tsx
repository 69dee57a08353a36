import { fireEvent, screen } from '@testing-library/react-native';
import { biblePositionStore } from '@/store/biblePosition';
import { renderApp } from '../../../dev/testing/renderApp';

it('keeps the reading position after a jump', async () => {
  await renderApp('passage/43.3.16');

  expect(biblePositionStore.getValue()).toBe('40.1.1');
});

it('moves the reading position when the user reads on into another chapter', async () => {
  await renderApp('passage/43.3.16');

  fireEvent.press(screen.getByLabelText('الأصحاح التالي'));

  await screen.findByText('الأصحاح ٤');
  expect(biblePositionStore.getValue()).toBe('43.4.1');
});

it('lists the draft of a range in the sheet of one of its verses', async () => {
  await renderApp('passage/43.3', { entries: { 'noteDrafts/43.3.1-3': 'لم أكمل' } });

  fireEvent.press(await screen.findByTestId('verse-2'));

  expect(await screen.findByText('مسودة: لم أكمل')).toBeOnTheScreen();
});
