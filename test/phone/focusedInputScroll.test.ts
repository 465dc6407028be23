import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useFocusedInputScroll } from '@/ui/useFocusedInputScroll';

const INPUT_TOP = 400;
const scrollTo = jest.fn();
let inputHeight;
let scrollViewProps;

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', {});
const resizeViewport = (height) =>
  scrollViewProps.onLayout({ nativeEvent: { layout: { height } } });
const scrollViewport = (y) => scrollViewProps.onScroll({ nativeEvent: { contentOffset: { y } } });

function growInput(height) {
  inputHeight = height;
  scrollViewProps.onContentSizeChange();
}

beforeEach(() => {
  inputHeight = 100;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, INPUT_TOP, 300, inputHeight),
  });
  scrollViewProps = renderHook(useFocusedInputScroll).result.current;
  scrollViewProps.ref.current = { scrollTo };
  scrollViewProps.innerViewRef.current = {};
  resizeViewport(700);
});
afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

test('scrolls to a covered input when the viewport shrinks before the keyboard event', () => {
  resizeViewport(300);
  showKeyboard();
  expect(scrollTo.mock.calls).toEqual([[{ y: 236 }]]);
});

test('scrolls to a covered input when the viewport shrinks after the keyboard event', () => {
  showKeyboard();
  resizeViewport(300);
  expect(scrollTo.mock.calls).toEqual([[{ y: 236 }]]);
});

test("doesn't scroll when the input stays visible", () => {
  scrollViewport(350);
  showKeyboard();
  resizeViewport(300);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('keeps the top of an input that is taller than the viewport visible', () => {
  showKeyboard();
  resizeViewport(80);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: INPUT_TOP });
});

test('follows a growing input', () => {
  showKeyboard();
  resizeViewport(300);
  scrollViewport(236);
  growInput(123);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 259 });
});

test("doesn't jump back to an input that the user scrolled away from", () => {
  showKeyboard();
  resizeViewport(300);
  scrollTo.mockClear();
  scrollViewport(0);
  scrollViewProps.onContentSizeChange();
  expect(scrollTo).not.toHaveBeenCalled();
});
