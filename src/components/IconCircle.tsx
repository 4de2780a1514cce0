import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 40;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone, size = DEFAULT_SIZE }: IconCircleProps): ReactElement {
  const backgroundColor = colors[tone ? tones[tone].fill : 'primaryTint'];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={tone ? tones[tone].text : 'primary'} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
