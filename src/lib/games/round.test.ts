import { isCorrectResponse } from './game';
import { countCorrectResponses, createRound, reduceRound } from './round';

const items = Array.from({ length: 10 }, (_, index) => ({
  passageId: '1.1.1',
  prompt: `prompt ${index}`,
  answer: `answer ${index}`,
  options: [`answer ${index}`, 'wrong'],
}));

const getConstant = () => 0;

function createDescendingSource() {
  let value = 1;
  return () => (value -= 0.001);
}

function applyActions(...actions) {
  return actions.reduce(reduceRound, createRound('mcq', items, getConstant));
}

it('counts a double tap on an answer once', () => {
  const action = { type: 'respond', response: 'answer 0' };

  expect(countCorrectResponses(applyActions(action, action))).toBe(1);
});

it('keeps the first response to an item', () => {
  const round = applyActions(
    { type: 'respond', response: 'wrong' },
    { type: 'respond', response: 'answer 0' },
  );

  expect(round.responses[0]).toBe('wrong');
});

it('skips no item after a double tap on Next', () => {
  const round = applyActions(
    { type: 'respond', response: 'wrong' },
    { type: 'advance' },
    { type: 'advance' },
  );

  expect(round.currentIndex).toBe(1);
});

it('returns to the first unanswered item after one chosen out of order', () => {
  const round = applyActions(
    { type: 'select', itemIndex: 3 },
    { type: 'respond', response: 'wrong' },
    { type: 'advance' },
  );

  expect(round.currentIndex).toBe(0);
});

it('shuffles items and options', () => {
  expect(createRound('mcq', items, createDescendingSource()).items[0].options).toEqual(['wrong', 'answer 9']);
});

it('gives each matching board its five answers and one distractor', () => {
  const { options } = createRound('match', items, getConstant).items[7];

  expect(options).toEqual(['answer 5', 'answer 6', 'answer 7', 'answer 8', 'answer 9', 'answer 1']);
});

describe('a scrambled verse', () => {
  const item = {
    passageId: '1.1.1',
    prompt: '',
    answer: 'نُورٌ مِنْ نُورٍ حَقٍّ',
    options: ['نُورٌ', 'مِنْ', 'نُورٍ', 'حَقٍّ'],
  };

  it('accepts identical words in either order', () => {
    expect(isCorrectResponse(item, 'نُورٍ مِنْ نُورٌ حَقٍّ')).toBe(true);
  });

  it('is never dealt in its solved order', () => {
    expect(createRound('scramble', [item], getConstant).items[0].options).not.toEqual(item.options);
  });
});
