jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

require('react-native-reanimated').setUpTests();
// NativeWind skips component registration when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(require('../../build/jest-styles.json'));

// Metro compiles the style sheet; compileStyles.js does that here.
jest.mock('../../global.css', () => ({}));

// The preset's AppState mock never emits.
const appStateListeners = new Set();
Object.assign(require('react-native').AppState, {
  addEventListener(_type, listener) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
  emitChange(state) {
    this.currentState = state;
    appStateListeners.forEach(listener => listener(state));
  },
});

beforeEach(() => {
  jest.useFakeTimers();
  require('react-native').AppState.currentState = 'active';
});
