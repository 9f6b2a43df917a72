import clsx from 'clsx';
import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
}

/** Anything that can be pressed: a button to screen readers, and it shrinks under the finger. */
export function Touchable({ className, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      className={clsx('active:pressed', props.disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
