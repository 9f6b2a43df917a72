import Svg, { Path, Rect } from 'react-native-svg';

import { LIGHT } from '@/theme/palette';

/** A year's income, with one quarter set aside. */
export function Logo({ size = 40 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={LIGHT.brand} />
      <Path d="M30 17a17 17 0 1 0 17 17H30z" fill={LIGHT['on-brand']} />
      <Path d="M34 13a17 17 0 0 1 17 17H34z" fill={LIGHT.caution} />
    </Svg>
  );
}
