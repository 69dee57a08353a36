import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { loadStores } from '../persistence/database';
import { saveServiceChoice, serviceChoicesStore } from './serviceChoices';

beforeEach(() => loadStores(createFakeKeyValueStorage(), [serviceChoicesStore]));

it('keeps the other choices of the same date', () => {
  saveServiceChoice('basil', '2026-10-18', 'litany', 'crops');

  saveServiceChoice('basil', '2026-10-18', 'fraction', 'annual');

  expect(serviceChoicesStore.getEntry('basil').optionIds).toEqual({ litany: 'crops', fraction: 'annual' });
});

it('discards the choices of another date', () => {
  saveServiceChoice('basil', '2026-10-18', 'litany', 'crops');

  saveServiceChoice('basil', '2026-10-25', 'fraction', 'annual');

  expect(serviceChoicesStore.getEntry('basil').optionIds).toEqual({ fraction: 'annual' });
});
