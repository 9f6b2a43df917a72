import '@/theme/global.css';

import { render, screen } from '@testing-library/react-native';
import { processColor, View } from 'react-native';

import { LIGHT } from '@/theme/palette';

import { takeStyleFaults } from './support/styles';

test('classes become the styles that a phone would draw', () => {
  render(<View testID="card" className="rounded-card bg-card p-6" />);
  const { backgroundColor, ...shape } = screen.getByTestId('card').props.style;
  expect(shape).toMatchObject({ padding: 24 });
  expect(processColor(backgroundColor)).toBe(processColor(LIGHT.card));
});

test('a class that only a browser can draw fails a test', () => {
  render(<View className="fixed no-such-class web:outline-none" />);
  expect(takeStyleFaults()).toEqual([
    expect.stringContaining('"fixed"'),
    expect.stringContaining('"no-such-class"'),
  ]);
});

test('a class that remounts a view fails a test', () => {
  render(<View className="p-6" />);
  screen.rerender(<View className="p-6 active:pressed" />);
  expect(takeStyleFaults()).toEqual([expect.stringContaining('remount')]);
});
