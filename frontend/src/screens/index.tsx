import { memo, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { loadable } from '@/hooks/loadable';
import { useColors } from '@/theme/use-theme';

import type * as LaterScreens from './later-screens';

/** Long enough for Home to be drawn, and shorter than it takes to choose what to press. */
const HEAD_START_MS = 200;

const { useLoaded, preload } = loadable(() => import('./later-screens'));

/** A screen that the first download, which ends at Home, does without. */
export function laterScreen(name: keyof typeof LaterScreens) {
  // The router renders every open screen again whenever the address changes.
  return memo(function LaterScreen() {
    const Screen = useLoaded()?.[name];
    return Screen ? <Screen /> : <Opening />;
  });
}

export function usePreloadedScreens() {
  useEffect(() => {
    const timer = setTimeout(preload, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
}

function Opening() {
  return <ActivityIndicator aria-label="Opening" color={useColors().muted} className="flex-1" />;
}
