import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { showToast } from '@/store/toast';
import { renderApp } from '../../../dev/testing/renderApp';

const KEYBOARD_HEIGHT = 300;

it('shows a toast above the open keyboard', async () => {
  await renderApp('more');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: KEYBOARD_HEIGHT } }));

  act(() => showToast('تعذّر الحفظ'));

  expect(screen.getByTestId('toast').props.style.bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});
