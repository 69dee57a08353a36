import { applyCorrections } from './corrections';

it('replaces a fault in nested strings', () => {
  expect(applyCorrections([{ lines: ['تفصل يا رب'] }], { تفصل: 'تفضل' })).toEqual([
    { lines: ['تفضل يا رب'] },
  ]);
});

it('rejects a correction that matches nothing', () => {
  expect(() => applyCorrections(['تفضل'], { تفصل: 'تفضل' })).toThrow('"تفصل"');
});

it('leaves a longer word unchanged when it matches whole words', () => {
  expect(applyCorrections(['قال لة في الليلة'], { لة: 'له' }, { wholeWords: true })).toEqual([
    'قال له في الليلة',
  ]);
});
