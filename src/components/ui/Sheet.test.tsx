import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { commonStrings } from '@/constants/strings/common';
import { settingsStrings } from '@/constants/strings/settings';
import { renderApp } from '../../../dev/testing/renderApp';

async function openSheet() {
  await renderApp('bible');
  fireEvent.press(await screen.findByLabelText(settingsStrings.fontSettings));
  act(() => screen.UNSAFE_getByType(BottomSheetModal).props.onChange(0));
}

it('hides the tabs from a screen reader while it is open', async () => {
  await openSheet();

  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

it('shows the tabs to a screen reader again when it closes', async () => {
  await openSheet();

  fireEvent.press(screen.getByLabelText(commonStrings.close, { includeHiddenElements: true }));

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

it('closes when a link opens another screen', async () => {
  const dismiss = jest.spyOn(BottomSheetModal.prototype, 'dismiss');
  await openSheet();

  const [, handleLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleLink({ url: 'mangaleya://more' }));

  expect(dismiss).toHaveBeenCalledTimes(1);
});
