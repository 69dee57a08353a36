import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { createFakeBibleFiles } from './dev/fakes/fakeBiblePack';
import { createFakePackSource } from './dev/fakes/fakePackSource';
import './index';

const packSource = createFakePackSource({ bible: createFakeBibleFiles({ '40.1.1': 'أول آية' }) });
let mockManifest;

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

// `require.context` exists only in Metro. Here an asset's module id is its path.
jest.mock('@/services/native/packAssets', () => ({
  packAssets: Object.assign((key) => (key.endsWith('.json') ? mockManifest : key.replace('./packs/', '')), {
    keys: () => ['./packs/manifest.json'],
  }),
}));

beforeAll(async () => {
  mockManifest = await packSource.readManifest();
  jest.spyOn(Asset, 'fromModule').mockImplementation((path) => ({
    downloaded: true,
    async downloadAsync() {
      const file = new File(Paths.cache, String(path).replace('/', '_'));
      file.write((await packSource.readText(path)) ?? '');
      return { localUri: file.uri };
    },
  }));
});

it('reaches a chapter from the production entry', async () => {
  jest.useFakeTimers();
  const [RootComponent] = registerRootComponent.mock.calls[0];
  render(<RootComponent />);

  fireEvent.press(await screen.findByLabelText('ابدأ'));
  fireEvent.press(await screen.findByRole('tab', { name: 'الكتاب' }));

  expect(await screen.findByText(/أول آية/)).toBeOnTheScreen();
});
