import { act } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';

const pendingPackReader = {
  readJson: () => new Promise(() => {}),
  findPackEntry: () => new Promise(() => {}),
};

/** Returns the mock of `getFirebase` five seconds after a launch at `path`. */
async function launchApp(path, serviceOverrides = {}) {
  const getFirebase = jest.fn(() => null);
  await renderApp(path, { serviceOverrides: { ...serviceOverrides, getFirebase } });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  return getFirebase;
}

it('does not load Firebase while Home reads its packs', async () => {
  expect(await launchApp('', { packReader: pendingPackReader })).not.toHaveBeenCalled();
});

it('loads Firebase for a linked inbox without waiting for Home', async () => {
  expect(await launchApp('inbox', { packReader: pendingPackReader })).toHaveBeenCalled();
});

it('registers for messages once Home has its content', async () => {
  const pushGateway = { registerDevice: jest.fn(async () => {}), onMessage: jest.fn() };

  await launchApp('', { pushGateway });

  expect(pushGateway.registerDevice).toHaveBeenCalled();
});
