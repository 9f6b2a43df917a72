import '@/theme/global.css';

import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { FeedbackProvider } from '@/components/ui';
import { KeyboardProvider } from '@/services/keyboard';
import { useColors } from '@/theme/use-theme';

/** What every screen stands on, signed in or not. */
export function RootFrame({ children }: { children: ReactNode }) {
  const { page } = useColors();
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <StatusBar style="auto" />
      <KeyboardProvider>
        <FeedbackProvider>{children}</FeedbackProvider>
      </KeyboardProvider>
    </ThemeProvider>
  );
}
