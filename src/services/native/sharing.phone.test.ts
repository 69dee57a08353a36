import Clipboard from '@react-native-clipboard/clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('copies text to the clipboard', async () => {
  await sharing.copyText('نص');

  expect(Clipboard.setString).toHaveBeenCalledWith('نص');
});

it('shares text through the system sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareText('نص');

  expect(Share.share).toHaveBeenCalledWith({ message: 'نص' });
});

it.each(['/cache/card.png', 'file:///cache/card.png'])(
  'shares the capture at %s as a file URI',
  async (captureResult) => {
    captureRef.mockResolvedValue(captureResult);

    await sharing.shareViewImage({ current: null });

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/card.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
);
