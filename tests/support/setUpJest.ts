import { configure } from '@testing-library/react-native';

// The first render of a cold run transforms modules and exceeds the default of 1 s.
configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
