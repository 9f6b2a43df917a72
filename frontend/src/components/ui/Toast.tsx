import clsx from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/services/keyboard';
import { FLOATING_SHADOW } from '@/theme/palette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Message {
  text: string;
  failed?: boolean;
  action?: { label: string; onPress: () => unknown };
}

const GLANCE_MS = 3_000;
const READING_MS = 10_000;

/** Clears the tab bar, and a form's footer. */
const ABOVE_BARS = 76;

interface ToastProps {
  message: Message;
  /** A sheet fills the bottom of the screen, so over one the toast stands at the top. */
  overSheet: boolean;
  onDone: () => void;
}

export function Toast({ message, overSheet, onDone }: ToastProps) {
  const { text, failed, action } = message;
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onDone, message.failed || message.action ? READING_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [message, onDone]);

  return (
    <View pointerEvents="box-none" className="absolute inset-0">
      <AboveKeyboard>
        <View
          pointerEvents="box-none"
          className={clsx('flex-1 items-center px-5', !overSheet && 'justify-end')}
          style={{ paddingTop: top + 10, paddingBottom: bottom + ABOVE_BARS }}
        >
          <View
            role={failed ? 'alert' : 'status'}
            pointerEvents="box-none"
            className={clsx(
              'min-h-12 max-w-dialog flex-row items-center gap-2.5 rounded-row px-4',
              failed ? 'bg-danger' : 'bg-brand-pressed',
            )}
            style={FLOATING_SHADOW}
          >
            <View pointerEvents="none" className="shrink flex-row items-center gap-2.5">
              <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color="on-brand" />
              <Text variant="label" color="on-brand" className="shrink py-3">
                {text}
              </Text>
            </View>
            {action && (
              <Touchable
                className="min-h-11 justify-center pl-3"
                onPress={() => {
                  onDone();
                  action.onPress();
                }}
              >
                <Text variant="label" color="on-brand" className="underline">
                  {action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </View>
      </AboveKeyboard>
    </View>
  );
}
