import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { renderApp } from '../../../dev/testing/renderApp';

function createTown(id, name, x) {
  return { id, name, qualifier: '', verseCount: 1, kind: 'settlement', x, y: -34 };
}

const places = {
  index: {
    entities: [
      createTown('Sychar', 'سوخار', 35),
      createTown('Succoth', 'سكوت', 35.35),
      createTown('Bozrah', 'بصرة', 36.5),
    ],
  },
  details_0: { Sychar: { vocalizedName: 'سوخار', description: [], article: [], verseIds: ['43.4.5'] } },
  maps: [{ id: 'world', bounds: { minX: 0, maxX: 80, minY: -60, maxY: 0 }, pixelsPerDegree: 400 }],
  map_world_light: 'data:image/webp;base64,',
};

async function renderMap() {
  await renderApp('places/Sychar', { packs: { places } });
  fireEvent(await screen.findByLabelText(/^خريطة/), 'layout', {
    nativeEvent: { layout: { width: 400, height: 280 } },
  });
  await screen.findByText('سكوت');
}

it('positions an eastern town by a transform to the right, and by no inset that a phone would mirror', async () => {
  await renderMap();

  const [, eastAnchor] = screen.getAllByTestId('map-anchor');

  expect(getAnimatedStyle(eastAnchor).transform).toEqual([
    { translateX: expect.closeTo(70) },
    { translateY: 0 },
  ]);
  expect(Object.keys(StyleSheet.flatten(eastAnchor.props.style))).toEqual([
    'position',
    'pointerEvents',
    'transform',
  ]);
});

it('labels a distant town after a pinch zooms out', async () => {
  await renderMap();
  expect(screen.queryByText('بصرة')).toBeNull();

  await act(async () => {
    fireGestureHandler(getByGestureTestId('map-pinch'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { scale: 0.4, focalX: 200, focalY: 140 },
      { state: State.END },
    ]);
  });

  expect(await screen.findByText('بصرة')).toBeOnTheScreen();
});
