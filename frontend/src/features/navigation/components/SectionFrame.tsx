import { useIsFocused } from '@react-navigation/native';
import clsx from 'clsx';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BooksFeed, BooksFeedContext } from '@/hooks/books-feed';
import { useBooksStore } from '@/hooks/use-books';
import { useIsWide } from '@/theme/use-theme';

/** A closed section stays mounted. It catches up with the books as it opens, not at every save. */
function useFeedWhile(isOpen: boolean) {
  const store = useBooksStore();
  const [feed] = useState(() => new BooksFeed());
  // Ahead of the effect, so that a section is not drawn with its old rows first.
  if (isOpen) feed.resume();
  useLayoutEffect(() => (isOpen ? feed.follow(store) : undefined), [isOpen, feed, store]);
  return feed;
}

/** The tab bar already clears the home indicator, so the screens above it must not. */
function useInsetsAboveTabs() {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return useMemo(() => (isWide ? insets : { ...insets, bottom: 0 }), [insets, isWide]);
}

export function SectionFrame({ children }: { children: ReactNode }) {
  const isOpen = useIsFocused();
  return (
    <BooksFeedContext value={useFeedWhile(isOpen)}>
      <SafeAreaInsetsContext value={useInsetsAboveTabs()}>
        {/* A browser keeps closed sections in the page, where the Tab key would still reach them. */}
        <View testID="section" className={clsx('flex-1', !isOpen && 'web:invisible')}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </BooksFeedContext>
  );
}
