import { act } from '@testing-library/react-native';

const { setTimeout: setNodeTimeout } = globalThis;
const timers = [];

/** Testing Library turns the act environment off while it waits, and `act` must not be called then. */
function runInAct(update: () => void) {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) act(() => void update());
  else update();
}

// React Query, FlatList, the navigators and animation frames update state from timers, which a test cannot wrap in `act`.
globalThis.setTimeout = (callback, delayMs, ...args) => {
  const timer = setNodeTimeout(() => runInAct(() => callback(...args)), delayMs);
  timers.push(timer);
  return timer;
};

// The cache's garbage collection and the timeout of an unanswered request would otherwise keep the worker from exiting.
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
