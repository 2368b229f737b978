import 'react-native-gesture-handler/jestSetup';

import { ScrollView } from 'react-native';

import { DEFAULT_TIME_ZONE, setTimeZone } from './timeZone';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);

// expo-router's test library swaps in Reanimated's incomplete mock, although the real module runs under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// FlashList's own jestSetup replaces the list with an export that no longer exists, so only its measurements are mocked.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));

// Reanimated warns about a scroll view without a native tag, which React Native's mock does not provide.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// React captures a stack for each element in development, and Jest raises the depth to 100.
Error.stackTraceLimit = 15;

setTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));
