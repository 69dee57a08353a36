import { runInNewContext } from 'node:vm';
import { createWidget } from 'expo-widgets';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { listUpcomingDates } from '@/lib/reminders/notificationPlan';
import { buildWidgetEntry } from '@/lib/widgets/widgetContent';
import { registerWidgetTask, widgets } from '.';

const { AndroidWidget } = NativeModules;

// Inside the widget extension a native view is its name.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: (_moduleName, viewName) => viewName,
  requireNativeModule: () => ({}),
}));

/** Evaluates a layout as the widget extension does: with `@expo/ui` and the JSX runtime as its only globals. */
function evaluateIosLayout(layout, props, colorScheme) {
  const globals = {
    ...jest.requireActual('@expo/ui/swift-ui'),
    ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
    ...jest.requireActual('expo-widgets/bundle/jsx-runtime-stub'),
  };
  return runInNewContext(`(${layout})`, globals)(props, { colorScheme, widgetRenderingMode: 'fullColor' });
}

function getIosWidget(widgetName) {
  return createWidget.mock.results.findLast(({ value }) => value.name === widgetName).value;
}

async function drawIosWidget(widgetName, colorScheme) {
  const { layout, updateTimeline } = getIosWidget(widgetName);
  const { props } = updateTimeline.mock.lastCall[0].findLast(({ date }) => date <= new Date());
  return evaluateIosLayout(layout, props, colorScheme);
}

async function drawAndroidWidget(widgetName, colorScheme) {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask();
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetName, widgetId: 1, widgetAction: 'WIDGET_UPDATE' });
  return AndroidWidget.drawWidgetById.mock.lastCall[0][colorScheme];
}

/** Returns, as JSON, the view tree that the platform would draw at `localTime` while the app is closed. */
async function drawWidget(widgetName, localTime, colorScheme = 'light') {
  jest.useFakeTimers({ now: new Date(localTime) });
  const draw = Platform.OS === 'ios' ? drawIosWidget : drawAndroidWidget;
  return JSON.stringify(await draw(widgetName, colorScheme));
}

const entries = listUpcomingDates('2027-01-07').map((date) =>
  buildWidgetEntry(date, { verseText: `آية ${date}`, saintTitle: 'قديس', gospelReference: 'متى ٢' }),
);

beforeEach(() => widgets.updateEntries(entries));

it.each([
  ['2027-01-07T23:59', 'آية 2027-01-07'],
  ['2027-01-08T00:00', 'آية 2027-01-08'],
  ['2027-01-21T09:00', 'آية 2027-01-21'],
])("shows the day's verse at %s without a launch", async (localTime, expectedText) => {
  expect(await drawWidget('VerseWidget', localTime)).toContain(expectedText);
});

it('asks for a launch after the last stored day', async () => {
  expect(await drawWidget('VerseWidget', '2027-03-08T00:00')).toContain('افتح التطبيق لتحديث الأداة');
});

it.each([
  ['light', '#FFFDF8'],
  ['dark', '#251D22'],
])('uses the %s palette', async (colorScheme, expectedBackground) => {
  expect(await drawWidget('CopticDateWidget', '2027-01-07T09:00', colorScheme)).toContain(expectedBackground);
});

it.each([
  ['VerseWidget', 'mangaleya://passage/'],
  ['CopticDateWidget', 'mangaleya://calendar/2027-01-07'],
  ['ChurchDayWidget', 'mangaleya://readings?date=2027-01-07'],
])('links %s to %s', async (widgetName, expectedUrl) => {
  expect(await drawWidget(widgetName, '2027-01-07T09:00')).toContain(expectedUrl);
});

if (Platform.OS === 'ios') {
  it('draws a placeholder from empty props', () => {
    expect(evaluateIosLayout(getIosWidget('VerseWidget').layout, {}, 'light').type).toBe('VStackView');
  });
} else {
  it('aligns text to the right', async () => {
    expect(await drawWidget('VerseWidget', '2027-01-07T09:00')).toContain('"textAlign":"right"');
  });

  it('redraws a placed widget when its entries change', async () => {
    jest.useFakeTimers();
    AndroidWidget.getWidgetInfo.mockResolvedValueOnce([{ widgetName: 'VerseWidget', widgetId: 7 }]);

    await widgets.updateEntries(entries);
    await jest.runAllTimersAsync();

    expect(AndroidWidget.drawWidgetById).toHaveBeenLastCalledWith(expect.anything(), 'VerseWidget', 7);
  });
}
