import { getPlayerFailure } from './playback';

it.each([
  ['https://media.test/audio/43.3.mp3', false, 'connectionNeeded'],
  ['https://media.test/audio/43.3.mp3', true, 'unplayable'],
  ['file:///documents/audio/43.3.mp3', false, 'unplayable'],
])('reports an error on %s, with isOnline %s, as %s', (uri, isOnline, expectedFailure) => {
  expect(getPlayerFailure({ uri }, isOnline)).toBe(expectedFailure);
});
