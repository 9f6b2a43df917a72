import { useColorScheme, useWindowDimensions } from 'react-native';

import { COLUMNS_FROM, DARK, LIGHT, WIDE_FROM } from './palette';

/** For what cannot take a class name: icons, charts and native controls. */
export const useColors = () => (useColorScheme() === 'dark' ? DARK : LIGHT);

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

export const useHasColumns = () => useWindowDimensions().width >= COLUMNS_FROM;
