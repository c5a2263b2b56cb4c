import 'expo-router/testing-library';

// sonner-native calls this hook, which Reanimated's mock lacks.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
