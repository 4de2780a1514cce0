import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../../src/constants/theme';
import type { MapProps } from '../../src/services/device/DeviceServices';

const LAND_COLOR = '#E9EDF1';
const PARK_COLOR = '#D3E9D7';
const WATER_COLOR = '#C9DFF5';

/** Stands in for Google Maps, which needs an API key. It draws the same streets for every position. */
export function DrawnMap({ accessibilityLabel, style }: MapProps): ReactElement {
  return (
    <View role="img" aria-label={accessibilityLabel} style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 180"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={360} height={180} fill={LAND_COLOR} />
        <Path d="M28 112l62-8 8 56-62 8zM222 14l54-6 6 42-54 6z" fill={PARK_COLOR} />
        <Path d="M322-10c-22 50 18 96-14 200" stroke={WATER_COLOR} strokeWidth={20} fill="none" />
        <Path
          d="M0 36l360-40M0 150l360-44M52 0l24 180M132 0l24 180M270 0l24 180"
          stroke={colors.surface}
          strokeWidth={4}
        />
        <Path d="M0 102l360-46M204 0l24 180" stroke={colors.surface} strokeWidth={10} />
        <Circle cx={180} cy={96} r={34} fill={colors.primary} opacity={0.14} />
        <Path d="M180 98c-9-11-14-17-14-24a14 14 0 0 1 28 0c0 7-5 13-14 24z" fill={colors.primary} />
        <Circle cx={180} cy={74} r={5} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
