import {NavigationContext} from '@react-navigation/native';
import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {BackHandler, Platform, ScrollView, TextInput} from 'react-native';
import {FieldScrollView} from '../../src/Components/Common/FieldScrollView';
import {useBackHandler} from '../../src/Hooks/useBackHandler';
import {useBlurHandler} from '../../src/Hooks/useBlurHandler';

afterEach(() => jest.restoreAllMocks());

describe('Android’s back gesture', () => {
  let handlers;
  // Android calls the newest handler first, until one returns true.
  const pressBack = () => [...handlers].reverse().some(handler => handler());

  beforeEach(() => {
    handlers = new Set();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((name, handler) => {
        handlers.add(handler);
        return {remove: () => handlers.delete(handler)};
      });
  });

  test('closes only the top sheet, also after the one beneath renders again', () => {
    const closedNames = [];
    const renderSheet = name =>
      renderHook(() => useBackHandler(true, () => closedNames.push(name)));
    const lowerSheet = renderSheet('lower');
    renderSheet('upper');
    lowerSheet.rerender();

    const isHandled = pressBack();

    expect(isHandled).toBe(true);
    expect(closedNames).toEqual(['upper']);
  });

  test('is left to the navigator once the sheet has closed', () => {
    const {rerender} = renderHook(
      isVisible => useBackHandler(isVisible, jest.fn()),
      {initialProps: true},
    );

    rerender(false);

    expect(pressBack()).toBe(false);
  });
});

test('open sheet closes when another screen covers its own', () => {
  const navigation = {addListener: jest.fn()};
  const onClose = jest.fn();
  renderHook(() => useBlurHandler(true, onClose), {
    wrapper: ({children}) => (
      <NavigationContext value={navigation}>{children}</NavigationContext>
    ),
  });

  Object.fromEntries(navigation.addListener.mock.calls).blur();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['under the keyboard scrolls above it', 500, 52, [292]],
  ['taller than the view shows its first line', 500, 400, [500]],
  ['above the keyboard stays still', 100, 52, []],
])('focused field %s', (name, top, height, expectedOffsets) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, top, 350, height),
  });
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  render(<FieldScrollView />);

  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {height: 300}}});

  expect(scrollTo.mock.calls.map(([{y}]) => y)).toEqual(expectedOffsets);
});
