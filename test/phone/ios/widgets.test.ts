import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { stored } from 'expo-widgets';
import { WIDGET_NAMES } from '@/domain/glance/catalogue';
import { glance } from '@/platform/glance';
import { darkTheme, lightTheme } from '@/theme/tokens';
import { snapshotNow } from '../support/journal';

const element = (type, props) => ({ type, ...props });
const flatten = (node) => [node, ...[node.children ?? []].flat(Infinity).flatMap(flatten)];

/** Runs the stored layout as the widget extension does: as text, away from the app's modules. */
function draw(name, { at = new Date(), widgetFamily = 'systemSmall', colorScheme, props } = {}) {
  const { layout, timeline } = stored.get(name);
  const render = runInNewContext(`(${layout})`, {
    ...modifiers,
    ...{ Text: 'Text', HStack: 'HStack', VStack: 'VStack', Spacer: 'Spacer' },
    ...{ _jsx: element, _jsxs: element, _jsxDEV: element, _jsxFileName: 'widget' },
  });
  const entry = timeline.findLast(({ date }) => date <= at);
  const nodes = flatten(render(props ?? entry.props, { widgetFamily, colorScheme }));
  const modifier = (type) => nodes[0].modifiers.find(({ $type }) => $type === type);
  return {
    text: nodes.filter((node) => typeof node === 'string').join(' | '),
    url: modifier('widgetURL')?.url,
    wash: modifier('containerBackground').style.colors,
  };
}

beforeEach(() => glance.showWidgets(snapshotNow()));

test('each widget shows its content and opens its screen', () => {
  expect(WIDGET_NAMES.map((name) => draw(name))).toMatchObject([
    { text: 'Days together | 51 | Alex & Sam | Since 1 Jan 2027', url: 'fondays:///home' },
    { text: 'Next plan | Tomorrow | Dinner | Sun 21 Feb, 19:30', url: 'fondays:///plan/dinner' },
    {
      text: 'Next special day | In 5 days | Moving in | Thu 25 Feb',
      url: 'fondays:///special-days',
    },
  ]);
  expect(draw('DaysTogether').wash).toContain(lightTheme.patches.blush);
  expect(draw('DaysTogether', { colorScheme: 'dark' }).wash).toContain(darkTheme.patches.blush);
});

test.each([
  ['systemMedium', '58 | Alex & Sam | Since 1 Jan 2027 | 100th day together | In 42 days'],
  ['accessoryCircular', '58 | days'],
  ['accessoryRectangular', '58 days | Since 1 Jan 2027'],
  ['accessoryInline', '58 days'],
])('as %s the counter is right at midnight a week later', (widgetFamily, text) => {
  expect(draw('DaysTogether', { widgetFamily, at: new Date(2027, 1, 27) }).text).toContain(text);
});

test('a placeholder and the empty states draw', async () => {
  expect(draw('NextPlan', { props: {} }).text).toBe('Fondays');
  await glance.clear();
  expect(draw('NextPlan').text).toBe('Next plan | Nothing planned yet | Tap to make a plan');
  expect(JSON.stringify([...stored])).not.toMatch(/Alex|Dinner|Moving/);
});

test('no timeline holds a null, on which UserDefaults would end the app', async () => {
  const timelines = () =>
    JSON.stringify(
      [...stored.values()].map(({ timeline }) => timeline),
      (_, value) => value ?? null,
    );
  expect(timelines()).not.toContain('null');
  await glance.clear();
  expect(timelines()).not.toContain('null');
});
