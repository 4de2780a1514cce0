import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, sizes } from '../constants/theme';

interface VerifiedBadgeProps {
  size?: number;
  isOnBrand?: boolean;
}

export function VerifiedBadge({ size = sizes.iconSmall, isOnBrand = false }: VerifiedBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('verifiedSeller')}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M12 1 2.5 4.6v6.7c0 5.5 3.9 9.9 9.5 11.7 5.6-1.8 9.5-6.2 9.5-11.7V4.6z"
          fill={isOnBrand ? colors.textInverseSecondary : colors.success}
        />
        <Path
          d="m7.7 12 3 3 5.7-6.2"
          fill="none"
          stroke={isOnBrand ? colors.text : colors.surface}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
