import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandHeader } from '../../components/BrandHeader';
import { CartButton } from '../../components/CartButton';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { NotificationsButton } from '../../components/NotificationsButton';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useDeliveryPincode } from '../../context/DeliveryPincodeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { pincode, city, openPincodeSheet } = useDeliveryPincode();
  const destination = pincode ? `${pincode} ${city ?? ''}`.trim() : t('choosePincode');

  return (
    <BrandHeader>
      <View style={styles.row}>
        <Logo />
        <Touchable aria-label={`${t('deliverTo')} ${destination}`} onPress={openPincodeSheet} style={styles.pincode}>
          <AppText variant="caption" color="textInverseSecondary">
            {t('deliverTo')}
          </AppText>
          <View style={styles.destination}>
            <AppText variant="strong" color="textInverse" numberOfLines={1} style={styles.shrinking}>
              {destination}
            </AppText>
            <Icon name="chevron-down" color="textInverse" size={sizes.iconSmall} />
          </View>
        </Touchable>
        <NotificationsButton isOnBrand />
        <CartButton isOnBrand />
      </View>
      <Touchable onPress={() => navigation.navigate('Search')} style={styles.search}>
        <Icon name="search" color="textSecondary" size={sizes.iconMedium} />
        <AppText color="textSecondary" numberOfLines={1} style={styles.shrinking}>
          {t('search')}
        </AppText>
      </Touchable>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pincode: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', marginLeft: spacing.sm },
  destination: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  search: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
