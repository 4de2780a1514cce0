import 'react-native-gesture-handler/jestSetup';
// Its mock replaces requestAnimationFrame on import, which must happen before the wrapper below is installed.
import 'react-native-worklets';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Component } from 'react';
import { VirtualizedList } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottomSheet'));
jest.mock('socket.io-client', () => jest.requireActual('./mocks/socketIoClient'));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  loadAsync: async () => undefined,
}));

// @react-navigation/stack causes this deprecation warning on import, in every test file.
const { warn } = console;
console.warn = (...args) => String(args[0]).startsWith('InteractionManager has been deprecated') || warn(...args);

configure({ asyncUtilTimeout: 10_000 });

/** Testing Library turns the act environment off while it waits, and `act` must not be called then. */
function runInAct(update: () => void) {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) act(() => void update());
  else update();
}

// React Query, FlatList and the stack navigator update state from their own schedulers, which a test cannot wrap in `act`.
notifyManager.setNotifyFunction(runInAct);
VirtualizedList.prototype.setState = function (...args) {
  runInAct(() => Component.prototype.setState.apply(this, args));
};
const { requestAnimationFrame } = globalThis;
globalThis.requestAnimationFrame = (callback) => requestAnimationFrame((timeMs) => runInAct(() => callback(timeMs)));

// The cache's garbage collection timers would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

Object.assign(globalThis, globalThis.nodeGlobals);

beforeEach(() => AsyncStorage.clear());
