import clsx from 'clsx';
import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { PRESS_ON_SPACE } from '@/services/window';

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
}

/** Anything that can be pressed: a button to screen readers, and it shrinks under the finger. */
export function Touchable({ role = 'button', className, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && PRESS_ON_SPACE)}
      className={clsx('active:pressed', props.disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
