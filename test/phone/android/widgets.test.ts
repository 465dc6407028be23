import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';
import { glance } from '@/platform/glance';
import { darkTheme, lightTheme } from '@/theme/tokens';
import { answerAndroidRedraws } from '@/widgets/androidWidgets';
import {
  createSnapshot,
  EXPECTED_EMPTY_WIDGETS,
  EXPECTED_WIDGETS,
} from '../support/widgetSnapshot';

const SMALL_SIZE = { width: 160, height: 180 };
const MEDIUM_SIZE = { width: 330, height: 180 };
const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
answerAndroidRedraws();
const [, getHeadlessTask] = registerHeadlessTask.mock.lastCall;

/** Runs the headless task that Android starts with the app closed. Returns both themes' view trees. */
async function redrawWidget(widgetName, size = SMALL_SIZE) {
  await getHeadlessTask()({ widgetName, widgetAction: 'WIDGET_UPDATE', ...size });
  return drawWidgetById.mock.lastCall[0];
}

const collectTexts = ({ props, children = [] }) => props.text ?? children.flatMap(collectTexts);
const getText = (views) => collectTexts(views.light).join(' | ');

beforeEach(() => {
  getWidgetInfo.mockResolvedValue([]);
  return glance.showWidgets(createSnapshot());
});

test('a new snapshot redraws every widget on the home screen', async () => {
  getWidgetInfo.mockImplementation(async (widgetName) => [{ widgetName, ...SMALL_SIZE }]);
  await glance.showWidgets(createSnapshot());
  const texts = drawWidgetById.mock.calls.map(([views]) => getText(views));
  expect(texts).toEqual(EXPECTED_WIDGETS.map(({ text }) => text));
});

test.each(EXPECTED_WIDGETS)('$name links to $url', async ({ name, url }) => {
  const views = await redrawWidget(name);
  expect(views.light.props.clickActionData.uri).toBe(url);
});

test('the counter is correct after a week with the app closed', async () => {
  jest.setSystemTime(new Date(2027, 1, 27));
  expect(getText(await redrawWidget('DaysTogether'))).toContain('Days together | 58 |');
});

test('the medium counter adds the upcoming special days', async () => {
  const views = await redrawWidget('DaysTogether', MEDIUM_SIZE);
  expect(getText(views)).toContain('Moving in | In 5 days | 100th day together | In 49 days');
});

test.each([lightTheme, darkTheme])('the $scheme variant uses its theme', async (theme) => {
  const views = await redrawWidget('DaysTogether');
  expect(JSON.stringify(views[theme.scheme].props)).toContain(theme.patches.blush);
});

test('a corrupt snapshot renders the empty state', async () => {
  AsyncStorage.getItem.mockResolvedValueOnce('{"startDate":');
  expect(getText(await redrawWidget('DaysTogether'))).toContain('Every day counts');
});

test.each(EXPECTED_EMPTY_WIDGETS)('$name is empty after clear()', async ({ name, text }) => {
  await glance.clear();
  expect(getText(await redrawWidget(name))).toBe(text);
});

test('clear() removes the stored snapshot', async () => {
  await glance.clear();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
