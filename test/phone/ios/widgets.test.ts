import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { storedWidgets } from 'expo-widgets';
import { glance } from '@/platform/glance';
import { darkTheme, lightTheme } from '@/theme/tokens';
import {
  createSnapshot,
  EXPECTED_EMPTY_WIDGETS,
  EXPECTED_WIDGETS,
} from '../support/widgetSnapshot';

const createElement = (type, props) => ({ type, ...props });
const flattenTree = (node) => [node, ...[node.children ?? []].flat(Infinity).flatMap(flattenTree)];

const EXTENSION_GLOBALS = {
  ...modifiers,
  Text: 'Text',
  HStack: 'HStack',
  VStack: 'VStack',
  Spacer: 'Spacer',
  _jsx: createElement,
  _jsxs: createElement,
  _jsxDEV: createElement,
  _jsxFileName: 'widget',
};

/** Evaluates the stored layout source in an isolated context, as the widget extension does. */
function renderWidget(name, options = {}) {
  const { now = new Date(), widgetFamily = 'systemSmall', colorScheme, props } = options;
  const { layout, timeline } = storedWidgets.get(name);
  const renderLayout = runInNewContext(`(${layout})`, { ...EXTENSION_GLOBALS });
  const entry = timeline.findLast(({ date }) => date <= now);
  const root = renderLayout(props ?? entry.props, { widgetFamily, colorScheme });
  const findModifier = (type) => root.modifiers.find(({ $type }) => $type === type);
  return {
    text: flattenTree(root)
      .filter((node) => typeof node === 'string')
      .join(' | '),
    url: findModifier('widgetURL')?.url,
    backgroundColors: findModifier('containerBackground').style.colors,
  };
}

beforeEach(() => glance.showWidgets(createSnapshot()));

test.each(EXPECTED_WIDGETS)('$name shows its content', ({ name, text }) => {
  expect(renderWidget(name).text).toBe(text);
});

test.each(EXPECTED_WIDGETS)('$name links to $url', ({ name, url }) => {
  expect(renderWidget(name).url).toBe(url);
});

test.each([lightTheme, darkTheme])('the $scheme variant uses its theme', ({ scheme, patches }) => {
  const { backgroundColors } = renderWidget('DaysTogether', { colorScheme: scheme });
  expect(backgroundColors).toContain(patches.blush);
});

test.each([
  ['systemMedium', '58 | Alex & Sam | Since 1 Jan 2027 | 100th day together | In 42 days'],
  ['accessoryCircular', '58 | days'],
  ['accessoryRectangular', '58 days | Since 1 Jan 2027'],
  ['accessoryInline', '58 days'],
])('the %s counter is correct at midnight a week later', (widgetFamily, expectedText) => {
  const { text } = renderWidget('DaysTogether', { widgetFamily, now: new Date(2027, 1, 27) });
  expect(text).toContain(expectedText);
});

test("WidgetKit's placeholder, which has no props, renders", () => {
  expect(renderWidget('NextPlan', { props: {} }).text).toBe('Fondays');
});

test.each(EXPECTED_EMPTY_WIDGETS)('$name is empty after clear()', async ({ name, text }) => {
  await glance.clear();
  expect(renderWidget(name).text).toBe(text);
});

test('clear() leaves no journal text in any timeline', async () => {
  await glance.clear();
  expect(JSON.stringify([...storedWidgets])).not.toMatch(/Alex|Dinner|Moving/);
});

// UserDefaults raises an exception on a property list that contains null.
test.each([
  ['a populated', createSnapshot],
  ['an empty', () => null],
])('%s timeline contains no null or undefined', async (_, getSnapshot) => {
  await glance.showWidgets(getSnapshot());
  const timelines = [...storedWidgets.values()].map(({ timeline }) => timeline);
  expect(JSON.stringify(timelines, (_key, value) => value ?? null)).not.toContain('null');
});
