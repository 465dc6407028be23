import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';
import { glance } from '@/platform/glance';
import { darkTheme, lightTheme } from '@/theme/tokens';
import { answerAndroidRedraws } from '@/widgets/androidWidgets';
import { snapshotNow } from '../support/journal';

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;
const texts = ({ props, children = [] }) => props.text ?? children.flatMap(texts);
const summary = ({ light }) => ({
  text: texts(light).join(' | '),
  url: light.props.clickActionData.uri,
});

const registered = jest.spyOn(AppRegistry, 'registerHeadlessTask');
answerAndroidRedraws();

/** As Android does it with the app closed. */
async function redraw(widgetName, width = 160) {
  const task = registered.mock.lastCall[1]();
  await task({ widgetName, widgetAction: 'WIDGET_UPDATE', width, height: 180 });
  return drawWidgetById.mock.lastCall[0];
}

test('a change redraws each widget, which opens its screen', async () => {
  getWidgetInfo.mockImplementation(async (widgetName) => [{ widgetName, width: 160, height: 180 }]);
  await glance.showWidgets(snapshotNow());
  expect(drawWidgetById.mock.calls.map(([views]) => summary(views))).toEqual([
    { text: 'Days together | 51 | Alex & Sam | Since 1 Jan 2027', url: 'fondays:///home' },
    { text: 'Next plan | Tomorrow | Dinner | Sun 21 Feb, 19:30', url: 'fondays:///plan/dinner' },
    {
      text: 'Next special day | In 5 days | Moving in | Thu 25 Feb',
      url: 'fondays:///special-days',
    },
  ]);
});

test('a week later a wide counter is right, in light and dark', async () => {
  await glance.showWidgets(snapshotNow());
  jest.setSystemTime(new Date(2027, 1, 27));
  const views = await redraw('DaysTogether', 330);
  expect(summary(views).text).toContain(
    '58 | Alex & Sam | Since 1 Jan 2027 | 100th day together | In 42 days',
  );
  expect(JSON.stringify(views.light.props)).toContain(lightTheme.patches.blush);
  expect(JSON.stringify(views.dark.props)).toContain(darkTheme.patches.blush);
});

test('a snapshot that is unreadable, or cleared, gives the empty state', async () => {
  const empty = 'Days together | Every day counts | Start in Couple mode';
  await glance.showWidgets(snapshotNow());
  AsyncStorage.getItem.mockResolvedValueOnce('{"startDate":');
  expect(summary(await redraw('DaysTogether')).text).toBe(empty);
  await glance.clear();
  expect(summary(await redraw('DaysTogether')).text).toBe(empty);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
