import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { buildDocumentFiles } from '@/lib/liturgy/servicePacks';
import { useChurchModeStore } from '@/store/churchMode';
import { renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const agpeya = buildDocumentFiles([
  { id: 'prime', title: 'صلاة باكر', blocks: [{ type: 'paragraph', content: ['نص الصلاة'] }] },
]);

async function openPrime(entries = {}) {
  await renderApp('agpeya/prime', { packs: { agpeya }, entries });
  await screen.findByLabelText('وضع الكنيسة');
}

beforeEach(() => jest.mocked(useKeepAwake).mockClear());

it('lets the screen sleep outside church mode', async () => {
  await openPrime();

  expect(useKeepAwake).not.toHaveBeenCalled();
});

it('keeps the screen awake in church mode', async () => {
  await openPrime();

  fireEvent.press(screen.getByLabelText('وضع الكنيسة'));

  expect(useKeepAwake).toHaveBeenCalled();
});

it('reports church mode only until the user leaves the page', async () => {
  await openPrime({ 'readerPreferences/value': { isChurchMode: true, showsTransliteration: false } });
  expect(useChurchModeStore.getState().isOnScreen).toBe(true);

  fireEvent.press(screen.getByLabelText('رجوع'));

  await waitFor(() => expect(useChurchModeStore.getState().isOnScreen).toBe(false));
});

it('opens at the top when the saved position is past the end of a shortened text', async () => {
  const position = { documentId: 'agpeya/prime', blockIndex: 90, savedAt: new Date().toISOString() };

  await openPrime({ 'readingPositions/value': [position] });

  expect(await screen.findByText('نص الصلاة')).toBeOnTheScreen();
});

it.each(['agpeya/index', 'liturgy/mark', 'liturgy/basil?date=2027-02-30'])(
  'shows not found for the link %s',
  async (path) => {
    await renderApp(path, { packs: { agpeya } });

    expect(await screen.findByText('لم نجد ما تبحث عنه')).toBeOnTheScreen();
  },
);
