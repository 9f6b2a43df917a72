import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Its `Column`s stand side by side where there is room, and are stacked otherwise. */
export function Columns({ children }: { children: ReactNode }) {
  return <View className="gap-3 lg:flex-row">{children}</View>;
}

export function Column({ main, children }: { main?: boolean; children: ReactNode }) {
  return <View className={clsx('gap-3', main ? 'lg:flex-[3]' : 'lg:flex-[2]')}>{children}</View>;
}
