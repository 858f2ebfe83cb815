require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The native sheet's host has `pointerEvents="none"`, which Testing Library applies to its content.
jest.mock('@expo/ui/community/bottom-sheet', () => ({
  BottomSheet: ({ index, children }) => (index < 0 ? null : children),
}));

// React Native defines `self` at start-up, and zrender reads it.
globalThis.self ??= globalThis;
