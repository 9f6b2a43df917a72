import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Text } from '@/components/ui';

export interface Choice {
  label: string;
  onPress: () => unknown;
}

const STARTS_AT = 16;
const ANSWERS_AT = 96;

interface SwipeProps {
  right?: Choice | null;
  left?: Choice | null;
  children: ReactNode;
}

/** Makes a choice when its content is dragged far enough to one side. */
export function Swipe({ right, left, children }: SwipeProps) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [toward, setToward] = useState<'left' | 'right'>();
  const choiceAt = (dx: number) => (dx > 0 ? right : left);

  const follow = useLatestCallback((dx: number) => {
    setToward(dx > 0 ? 'right' : 'left');
    translateX.setValue(choiceAt(dx) ? dx : 0);
  });
  const letGo = useLatestCallback((dx: number) => {
    if (Math.abs(dx) >= ANSWERS_AT) choiceAt(dx)?.onPress();
    Animated.timing(translateX, { toValue: 0, duration: 150, useNativeDriver: false }).start(() =>
      setToward(undefined),
    );
  });
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > Math.max(STARTS_AT, 2 * Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dx }) => follow(dx),
      onPanResponderRelease: (_, { dx }) => letGo(dx),
      onPanResponderTerminate: () => letGo(0),
    }),
  );

  return (
    <View testID="swipe" className="web:touch-pan-y web:select-none" {...panHandlers}>
      {toward && (
        <View
          aria-hidden
          className={clsx(
            'absolute inset-0 justify-center px-5',
            toward === 'right' ? 'items-start bg-brand-tint' : 'items-end bg-sunken',
          )}
        >
          <Text variant="label" color={toward === 'right' ? 'brand-ink' : 'label'}>
            {{ left, right }[toward]?.label}
          </Text>
        </View>
      )}
      {/* In a browser, the end of a drag would also be a click. */}
      <Animated.View
        pointerEvents={toward ? 'none' : 'auto'}
        style={{ transform: [{ translateX }] }}
      >
        {children}
      </Animated.View>
    </View>
  );
}
