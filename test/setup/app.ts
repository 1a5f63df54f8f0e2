import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createSignal } from '@dev/standIns/createSignal';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  // The library's mock has no view of its own, so stacked modal sheets would hide each other.
  default: require('react-native').View,
}));
// An icon has no text or role to assert, and its SVG tree is a quarter of a test's time.
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

// The app does real I/O, whose results arrive outside act(). Tests wait for them with findBy.
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) reportError(message, ...rest);
};

const appStateChanges = createSignal();
Object.assign(AppState, {
  addEventListener: (eventName, listener) => ({
    remove: eventName === 'change' ? appStateChanges.subscribe(listener) : () => {},
  }),
  emitChange: state => {
    AppState.currentState = state;
    appStateChanges.emit(state);
  },
});

beforeEach(() => {
  AppState.currentState = 'active';
});

configure({ asyncUtilTimeout: 30_000 });

// React captures a stack for every element in development, and Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 10;
