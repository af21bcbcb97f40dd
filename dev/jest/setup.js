import { configure } from '@testing-library/react-native';

// Without native insets, SafeAreaProvider renders no children.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

configure({ asyncUtilTimeout: 15_000 });
