import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no layout, and FlashList renders no rows without one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
  };
});
