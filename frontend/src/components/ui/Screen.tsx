import clsx from 'clsx';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard, FormScroll } from '@/services/keyboard';
import { goBack } from '@/services/navigation';
import { useWindowTitle } from '@/services/window';
import { useIsWide, useRoomForText } from '@/theme/use-theme';

import { IconButton } from './Button';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Shows a back button, which leads here when the screen was opened by a link. */
  back?: Href;
  /** For what a phone reaches from More and a wide screen from the sidebar. */
  underMore?: boolean;
  /** Small controls beside the title. */
  actions?: ReactNode;
  /** As narrow as a form reads well. */
  narrow?: boolean;
  /** For a screen whose child is a list that scrolls by itself. */
  fixed?: boolean;
  /** Stays beneath the content, within reach of a thumb. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  eyebrow,
  subtitle,
  back,
  underMore,
  actions,
  narrow,
  fixed,
  footer,
  children,
}: ScreenProps) {
  useWindowTitle(title);
  const insets = useSafeAreaInsets();
  const titleRoom = useRoomForText(130);
  const backTo = !useIsWide() && underMore ? '/more' : back;
  const column = clsx('w-full self-center px-5 md:px-7', narrow ? 'max-w-form' : 'max-w-page');

  const page = (
    <View className={clsx(column, 'gap-3 pt-4 md:pt-8', fixed ? 'flex-1' : 'pb-8')}>
      <View className="flex-row flex-wrap items-center gap-3 pb-1">
        {backTo && (
          <IconButton
            label="Back"
            icon="chevron-back"
            variant="secondary"
            onPress={() => goBack(backTo)}
          />
        )}
        <View className="flex-1" style={titleRoom}>
          {eyebrow ? (
            <Text variant="eyebrow" numberOfLines={1}>
              {eyebrow}
            </Text>
          ) : null}
          <Text variant="title" level={1}>
            {title}
          </Text>
        </View>
        {actions ? (
          <View className="max-w-full flex-row flex-wrap items-center gap-2">{actions}</View>
        ) : null}
        {subtitle ? (
          <Text color="muted" className="-mt-2 w-full">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <AboveKeyboard>
        {fixed ? page : <FormScroll>{page}</FormScroll>}
        {footer ? (
          <View className="border-t border-line bg-card py-2">
            <View className={column}>{footer}</View>
          </View>
        ) : null}
      </AboveKeyboard>
    </View>
  );
}
