import { useColorScheme, useWindowDimensions } from 'react-native';

import { COLUMNS_FROM, DARK, LIGHT, WIDE_FROM } from './palette';

/** What the smallest phone has inside a card. */
const NARROWEST_CARD = 240;

/** For what cannot take a class name: icons, charts and native controls. */
export const useColors = () => (useColorScheme() === 'dark' ? DARK : LIGHT);

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

export const useHasColumns = () => useWindowDimensions().width >= COLUMNS_FROM;

/** A least width that grows with the user's text size, so that a row wraps before its words break. */
export const useRoomForText = (width: number) => ({
  minWidth: Math.min(width * useWindowDimensions().fontScale, NARROWEST_CARD),
});
