import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, tones } from './theme';

/** A ballot box under broadcast arcs, in a double ring. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill="none" stroke={colors.text}>
      <Circle cx={24} cy={24} r={23} strokeWidth={1.75} />
      <Circle cx={24} cy={24} r={20} strokeWidth={0.75} />
      <Path d="M15 15a13 13 0 0 1 18 0M18.5 18.5a8 8 0 0 1 11 0" strokeWidth={1.75} />
      <Path d="M13 27h22M15.5 27v10h17V27M20.5 31h7" strokeWidth={1.75} />
      <Circle cx={24} cy={22} r={2.5} fill={tones.danger.fill} stroke="none" />
    </Svg>
  );
}
