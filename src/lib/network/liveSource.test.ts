import { createFakeLiveSource } from '../../../dev/fakes/network/fakeLiveSource';
import { combineSources, switchSource } from './liveSource';

function observeSource(source) {
  const values = [];
  const unsubscribe = source({ onData: (data) => values.push(data), onStale() {}, onError() {} });
  return { values, unsubscribe };
}

describe('combineSources', () => {
  it('waits for every source', () => {
    const [first, second] = [createFakeLiveSource(), createFakeLiveSource()];
    const { values } = observeSource(combineSources([first.source, second.source]));

    second.emitData('b');
    first.emitData('a');

    expect(values).toEqual([['a', 'b']]);
  });

  it('delivers an empty list for no sources', () => {
    expect(observeSource(combineSources([])).values).toEqual([[]]);
  });
});

describe('switchSource', () => {
  function observeSwitch() {
    const outer = createFakeLiveSource();
    const inner = { a: createFakeLiveSource(), b: createFakeLiveSource() };
    return { outer, inner, ...observeSource(switchSource(outer.source, (name) => inner[name].source)) };
  }

  it('follows only the latest inner source', () => {
    const { outer, inner, values } = observeSwitch();
    outer.emitData('a');
    outer.emitData('b');

    inner.a.emitData('old');
    inner.b.emitData('new');

    expect(values).toEqual(['new']);
  });

  it('ends the outer and the inner subscription', () => {
    const { outer, inner, unsubscribe } = observeSwitch();
    outer.emitData('a');

    unsubscribe();

    expect([outer.observers.size, inner.a.observers.size]).toEqual([0, 0]);
  });
});
