import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo, Text } from '@/components/ui';
import { AboveKeyboard, FormScroll } from '@/services/keyboard';
import { useHasColumns } from '@/theme/use-theme';

import { Showcase } from './Showcase';

/** One narrow column under the logo, beside the showcase where there is room. */
export function AuthLayout({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 flex-row bg-page">
      <AboveKeyboard>
        <FormScroll contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
          <View className="w-full max-w-[440px] grow justify-center gap-4 self-center px-5 py-8">
            <View className="flex-row items-center gap-3 pb-4">
              <Logo size={44} />
              <View>
                <Text variant="eyebrow">Self employed</Text>
                <Text variant="heading">Bookkeeping</Text>
              </View>
            </View>
            {children}
          </View>
        </FormScroll>
      </AboveKeyboard>
      {useHasColumns() && <Showcase />}
    </View>
  );
}
