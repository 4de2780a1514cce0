import { formatPhone } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../constants/theme';
import type { Address } from '../../hooks/useAddresses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { DeleteAddressButton } from './DeleteAddressButton';

interface AddressCardProps {
  address: Address;
  isDefault: boolean;
  canDelete: boolean;
}

export function AddressCard({ address, isDefault, canDelete }: AddressCardProps): ReactElement {
  const { t } = useTranslation('addresses');
  const navigation = useAppNavigation();
  const { getStateName } = useFormatters();
  const { id, label, line1, city, pincode, stateCode, contactName, contactPhone } = address;
  const contact = [contactName, contactPhone && formatPhone(contactPhone)].filter(Boolean).join(' · ');

  return (
    <Group style={styles.card}>
      <View style={styles.topRow}>
        <View accessible style={styles.titleLine}>
          <AppText variant="heading" numberOfLines={2} style={styles.title}>
            {label}
          </AppText>
          {isDefault && <StatusPill tone="info" label={t('default')} />}
        </View>
        <IconButton
          icon="create-outline"
          color="primary"
          label={t('edit', { label })}
          onPress={() => navigation.navigate('AddressForm', { addressId: id })}
        />
        {canDelete && <DeleteAddressButton address={address} />}
      </View>
      <View accessible style={styles.texts}>
        <AppText>{`${line1}\n${city} ${pincode}, ${getStateName(stateCode)}`}</AppText>
        <AppText variant="small" color="textSecondary">
          {contact || t('noContact')}
        </AppText>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  topRow: { flexDirection: 'row', alignItems: 'center' },
  titleLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  title: { flexShrink: 1 },
  texts: { gap: spacing.xs, paddingRight: spacing.sm },
});
