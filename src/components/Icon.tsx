import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, sizes, type ColorName } from '../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Icons are decorative: the control or text beside one carries the label. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactElement {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
