import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../../../dev/testing/renderApp';

it.each([
  [1, '50%'],
  [2, '100%'],
])('at a system text scale of %i is %s wide', async (fontScale, expectedWidth) => {
  Dimensions.set({ window: { width: 320, height: 700, scale: 2, fontScale } });

  await renderApp('church');

  expect(screen.getByRole('button', { name: /^السنكسار/ })).toHaveStyle({ width: expectedWidth });
});
