import { renderHook } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { useSettings } from '@/store/settings';
import { useNativeColorScheme } from './ThemeProvider';

jest.mock('@/store/settings', () => ({ useSettings: jest.fn() }));

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('applies the %s theme as the native colour scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  useSettings.mockReturnValue({ theme });

  renderHook(useNativeColorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
