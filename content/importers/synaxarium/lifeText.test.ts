import { getBlockText } from '@/lib/text/blocks';
import { convertLifeToBlocks } from './lifeText';

it('converts each paragraph to a block with Arabic-Indic digits', () => {
  const blocks = convertLifeToBlocks('<p>سنة 125 (409 م)</p><p> </p><p>آمين.</p>');

  expect(blocks.map(getBlockText)).toEqual(['سنة ١٢٥ (٤٠٩ م)', 'آمين.']);
});

it('converts paired quotation marks to guillemets', () => {
  expect(convertLifeToBlocks('<p>قال: " سلام ".</p>').map(getBlockText)).toEqual(['قال: «سلام».']);
});

it('links a citation to its passage', () => {
  expect(convertLifeToBlocks('<p>كما كُتب (أع 13: 1 – 3).</p>')).toMatchObject([
    { content: ['كما كُتب (', { passageId: '44.13.1-3' }, ').'] },
  ]);
});
