import { memo, type FunctionComponent } from 'react';
import type { GestureResponderEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

interface Pressed {
  onPress?: ((event: GestureResponderEvent) => unknown) | null;
}

/** `memo` for a control. It is given a new `onPress` at each render, which is no reason to redraw it. */
export function memoPressable<Props extends Pressed>(control: FunctionComponent<Props>) {
  const Control: FunctionComponent<Props> = memo(control);
  return function MemoPressable(props: Props) {
    const onPress = useLatestCallback((event: GestureResponderEvent) => props.onPress?.(event));
    return <Control {...props} onPress={props.onPress && onPress} />;
  };
}
