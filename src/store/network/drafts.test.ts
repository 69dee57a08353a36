import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { loadStores } from '../persistence/database';
import { draftsStore, moveGuestDrafts, removeDrafts } from './drafts';

const draft = { idempotencyKey: 'key', values: { body: 'ربنا معك' } };

beforeEach(() => loadStores(createFakeKeyValueStorage(), [draftsStore]));

it("moves a guest's drafts to the account that signs in", () => {
  draftsStore.setEntry('guest/comment/a', draft);

  moveGuestDrafts('mina');

  expect(draftsStore.state.getState()).toEqual({ 'mina/comment/a': draft });
});

it('removes the drafts of one account only', () => {
  draftsStore.setEntry('mina/request', draft);
  draftsStore.setEntry('mina2/request', draft);

  removeDrafts('mina');

  expect(draftsStore.state.getState()).toEqual({ 'mina2/request': draft });
});
