const { notifyManager, timeoutManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// Queries, FlashList and the tab navigator update state from timers, outside any act() scope of a test.
const setNativeTimeout = global.setTimeout;
global.setTimeout = (callback, delay, ...callbackArguments) =>
  setNativeTimeout(() => act(() => void callback(...callbackArguments)), delay);
notifyManager.setNotifyFunction(notify => act(notify));

// A pending garbage-collection timer must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: timer => clearInterval(timer),
});
