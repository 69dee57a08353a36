import { getButton, openApp } from '../support/app';
import { auditScreens } from '../support/screenAudit';
import { openPlace } from './map';

auditScreens({
  crossReferences: (page) => openApp(page, '/cross-references/43.4.5'),
  passageEntities: (page) => openApp(page, '/people-and-places/43.4.5'),
  topics: (page) => openApp(page, '/topics'),
  topic: (page) => openApp(page, '/topics/comfort'),
  people: (page) => openApp(page, '/people'),
  person: (page) => openApp(page, '/people/Israel'),
  async personVerses(page) {
    await openApp(page, '/people/Mary');
    await page.getByRole('radio', { name: /^الآيات/ }).click();
  },
  places: (page) => openApp(page, '/places'),
  place: (page) => openPlace(page, 'Sychar'),
  async expandedMap(page) {
    await openPlace(page, 'Ephesus', 'greece_and_asia_minor');
    await getButton(page, 'توسيع الخريطة').click();
  },
});
