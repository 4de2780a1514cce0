import { calculateShippingFee, formatRupees, getTierUnitPaise, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import { useDeliveryPincode } from '../../../context/DeliveryPincodeContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';

interface SupplyRowsProps {
  product: Schema<'Product'>;
  qty: number;
}

const BULK_QTY = 100;
const BULK_VALUE_PAISE = 10_000_000;

function DeliveryRow({ product: { delivery, priceTiers }, qty }: SupplyRowsProps): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const { formatWeekdayDate } = useFormatters();
  const { pincode, openPincodeSheet } = useDeliveryPincode();
  const changeButton = (
    <TextButton
      label={t('common:actions.change')}
      aria-label={t('delivery.changePincode')}
      onPress={openPincodeSheet}
    />
  );

  if (!delivery)
    return <ListRow icon="location-outline" title={t('delivery.choosePincode')} onPress={openPincodeSheet} />;
  if (!delivery.isDeliverable) {
    return (
      <ListRow
        leading={<Icon name="alert-circle-outline" color="pending" />}
        title={t('delivery.unavailable')}
        subtitle={t('delivery.unavailableTo', { pincode })}
        trailing={changeButton}
      />
    );
  }

  const shippingPaise = calculateShippingFee(delivery.rule, qty * getTierUnitPaise(priceTiers, qty));
  const { freeAbovePaise } = delivery.rule;
  const feeText =
    freeAbovePaise === null
      ? t('delivery.fee', { fee: formatRupees(shippingPaise) })
      : t('delivery.feeUntil', { fee: formatRupees(shippingPaise), threshold: formatRupees(freeAbovePaise) });

  return (
    <ListRow
      icon="time-outline"
      title={t('delivery.arrivesBy', { date: formatWeekdayDate(delivery.eta) })}
      subtitle={
        <>
          {t('delivery.days', { count: delivery.days, pincode })} ·{' '}
          {shippingPaise > 0 ? (
            feeText
          ) : (
            <AppText variant="smallStrong" color="success">
              {t('delivery.free')}
            </AppText>
          )}
        </>
      }
      trailing={changeButton}
    />
  );
}

/** Delivery, the seller, and help with a large quantity. */
export function SupplyRows({ product, qty }: SupplyRowsProps): ReactElement {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const { seller } = product;
  const isBulk = qty >= BULK_QTY || qty > product.stock || (qty > 1 && qty * product.unitPaise >= BULK_VALUE_PAISE);

  return (
    <Group hasDividers>
      {isBulk && (
        <ListRow
          icon="headset-outline"
          title={t('product.bulkTitle')}
          subtitle={t('product.bulkMessage')}
          onPress={() => navigation.navigate('TicketCreate', { topic: 'bulk_scheduling', productId: product.id, qty })}
        />
      )}
      {product.stock > 0 && <DeliveryRow product={product} qty={qty} />}
      <ListRow
        icon="shield-checkmark-outline"
        title={seller.name}
        subtitle={t('product.sellerDetails', { city: seller.city })}
        onPress={() =>
          navigation.push('ProductResults', { sellerId: seller.id, sellerName: getTradeName(seller.name) })
        }
      />
    </Group>
  );
}
