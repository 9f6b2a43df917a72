import { NavigationContext } from '@react-navigation/native';
import clsx from 'clsx';
import { useContext, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard, FormScroll } from '@/services/keyboard';
import { FLOATING_SHADOW } from '@/theme/palette';

import { IconButton } from './Button';
import { FeedbackOutlet } from './Feedback';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps one height, for content that grows and shrinks as the user types. */
  tall?: boolean;
  /** Stays above the content as that scrolls. */
  header?: ReactNode;
  /** Stays beneath it, within reach of a thumb. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on phones and a dialog on wide screens. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, tall, header, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  // The browser's Back can leave the screen beneath, and the sheet must not stay over the next one.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);

  return (
    <Overlay label={title} onClose={onClose}>
      <AboveKeyboard>
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-end md:justify-center"
        >
          <View
            className={clsx(
              'max-h-[88%] w-full rounded-t-sheet bg-card md:max-w-dialog md:rounded-sheet',
              tall && 'h-[640px]',
            )}
            style={[FLOATING_SHADOW, { paddingBottom: insets.bottom }]}
          >
            <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-line md:opacity-0" />
            <View className="flex-row items-center gap-3 py-1 pl-5 pr-3">
              <Text variant="heading" level={2} className="flex-1">
                {title}
              </Text>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </View>
            {header ? <View className="px-5 pb-2">{header}</View> : null}
            <FormScroll>
              <View className="gap-4 px-5 pb-6 pt-1">{children}</View>
            </FormScroll>
            {footer ? <View className="border-t border-line px-5 py-3">{footer}</View> : null}
          </View>
        </View>
      </AboveKeyboard>
      <FeedbackOutlet />
    </Overlay>
  );
}
