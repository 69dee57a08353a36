import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import { APP_LINK_PREFIX } from '@/lib/links';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createFakeBibleFiles } from '../fakes/fakeBiblePack';
import { createFakeServices } from '../fakes/fakeServices';

const bible = createFakeBibleFiles();

/** Renders the whole app at a deep link. `entries` are stored values by `<store name>/<entry key>`. */
export async function renderApp(path, { packs = {}, entries = {}, serviceOverrides = {} } = {}) {
  const services = { ...createFakeServices({ bible, ...packs }), ...serviceOverrides };
  const allEntries = { 'settings/value': { ...DEFAULT_SETTINGS, hasCompletedOnboarding: true }, ...entries };
  await services.keyValueStorage.multiSet(
    Object.entries(allEntries).map(([key, data]) => [`g1/${key}`, JSON.stringify({ version: 1, data })]),
  );
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(APP_LINK_PREFIX + path);

  // Navigation animations run on timers, which `findBy` queries advance inside `act`.
  jest.useFakeTimers();
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}
