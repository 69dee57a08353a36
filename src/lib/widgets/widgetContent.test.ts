import { buildWidgetEntry, WIDGET_NAMES } from './widgetContent';
import { styleWidget } from './widgetStyle';

function listTexts(date, widgetName, dayTexts = {}) {
  const content = buildWidgetEntry(date, dayTexts).contents[widgetName];
  return styleWidget(content, 'light').texts.map(({ text }) => text);
}

it('shows the Coptic date with its fast', () => {
  expect(listTexts('2025-12-15', 'CopticDateWidget')).toEqual([
    'الاثنين ١٥ ديسمبر',
    '٦ كيهك',
    '١٧٤٢ للشهداء',
    'صوم الميلاد',
  ]);
});

it("shows the whole day's saint and Gospel", () => {
  const texts = listTexts('2025-12-15', 'ChurchDayWidget', { saintTitle: 'قديس', gospelReference: 'متى ٢' });

  expect(texts.slice(3, 5)).toEqual(['السنكسار: قديس', 'إنجيل القداس: متى ٢']);
});

it('omits the Gospel on a day without one', () => {
  expect(listTexts('2027-04-26', 'ChurchDayWidget').join()).not.toContain('إنجيل');
});

it.each(WIDGET_NAMES)('gives %s no null or undefined value, which a property list cannot hold', (name) => {
  const widget = styleWidget(buildWidgetEntry('2027-02-02', {}).contents[name], 'dark');

  expect(JSON.stringify(widget, (_key, value) => value ?? null)).not.toContain('null');
});
