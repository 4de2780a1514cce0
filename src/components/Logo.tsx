import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../constants/theme';

const DEFAULT_SIZE = 32;

/** The mark, for use on the brand gradient. */
export function Logo({ size = DEFAULT_SIZE }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d="M24 4 41.3 14v20L24 44 6.7 34V14zM24 11.5a12.5 12.5 0 1 0 0 25 12.5 12.5 0 0 0 0-25z"
        fill={colors.textInverse}
        fillRule="evenodd"
        stroke={colors.textInverse}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={24} r={5.5} fill={colors.accent} />
    </Svg>
  );
}
