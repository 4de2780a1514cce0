import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { sizes, spacing } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import type { SellerOrder } from '../../hooks/useSellerOrders';
import { CopyButton } from './CopyButton';
import { getBillingValues, getDeliveryValues, type CopyableValue } from './invoiceValues';

function CopyableSection({ title, values }: { title: string; values: CopyableValue[] }): ReactElement {
  const { t } = useTranslation('seller');
  const copyText = useCopyText();
  const copyAllAction = {
    label: t('values.copyAll'),
    'aria-label': `${t('values.copyAll')}: ${title}`,
    onPress: () => copyText(values.map(({ label, text }) => `${label}: ${text}`).join('\n'), title),
  };

  return (
    <>
      <SectionLabel title={title} action={values.length > 1 ? copyAllAction : undefined} />
      <Group hasDividers>
        {values.map((value) => (
          <CopyButton key={value.label} value={value} style={styles.row}>
            <View style={styles.texts}>
              <AppText variant="caption" color="textSecondary">
                {value.label}
              </AppText>
              <AppText variant="bodyMedium">{value.text}</AppText>
            </View>
            <Icon name="copy-outline" color="primary" size={sizes.iconMedium} />
          </CopyButton>
        ))}
      </Group>
    </>
  );
}

export function PartyDetails({ order }: { order: SellerOrder }): ReactElement {
  const { t } = useTranslation('seller');
  return (
    <>
      <CopyableSection title={t('order.billTo')} values={getBillingValues(t, order)} />
      <CopyableSection title={t('order.shipTo')} values={getDeliveryValues(t, order)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs / 2 },
});
