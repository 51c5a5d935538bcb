import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// These libraries have no native side under jest. Each mock is the one that the library documents.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

configure({ asyncUtilTimeout: 20_000 });

// The sync engine updates React from real network callbacks, which no `act` scope can contain.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
