import { formatRupees, type CreditOption, type PaymentMode } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { RadioCard } from '../../components/RadioCard';
import { spacing } from '../../constants/theme';
import type { Schema } from '../../services/api/types';

interface PaymentOptionsProps {
  value: PaymentMode;
  onChange: (paymentMode: PaymentMode) => void;
  account: Schema<'Credit'>['account'] | undefined;
  creditOption: CreditOption;
}

export function PaymentOptions({ value, onChange, account, creditOption }: PaymentOptionsProps): ReactElement {
  const { t } = useTranslation('cart');
  const isCreditShort = creditOption === 'disabled';

  return (
    <View role="radiogroup" aria-label={t('checkout.payment')} style={styles.options}>
      <RadioCard
        title={t('checkout.online')}
        subtitle={t('checkout.onlineSubtitle')}
        icon="card-outline"
        isSelected={value === 'online'}
        onPress={() => onChange('online')}
      />
      {account && creditOption !== 'hidden' && (
        <RadioCard
          title={t('checkout.credit', { count: account.creditDays })}
          isSelected={value === 'credit'}
          isDisabled={isCreditShort}
          onPress={() => onChange('credit')}
        >
          <AppText variant="small" color={isCreditShort ? 'pending' : 'textSecondary'}>
            {t(isCreditShort ? 'checkout.creditShort' : 'checkout.creditAvailable', {
              available: formatRupees(account.availablePaise),
              limit: formatRupees(account.limitPaise),
            })}
          </AppText>
          <ProgressBar
            fraction={account.usedPaise / account.limitPaise}
            label={t('checkout.creditUsed')}
            color={isCreditShort ? 'textSecondary' : 'primary'}
          />
        </RadioCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
