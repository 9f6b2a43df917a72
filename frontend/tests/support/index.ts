export { screen, waitFor, within } from '@testing-library/react-native';

export { device } from './device';
export * from './phone';
export * from './screen';
