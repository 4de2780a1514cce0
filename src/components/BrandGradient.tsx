import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { brandGradient } from '../constants/theme';

export function BrandGradient(viewProps: ViewProps): ReactElement {
  return (
    <LinearGradient
      colors={brandGradient}
      locations={[0, 0.62, 1]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      {...viewProps}
    />
  );
}
