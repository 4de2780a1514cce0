import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { RadioCard } from '../../components/RadioCard';
import { Sheet } from '../../components/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useAddresses } from '../../hooks/useAddresses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSelectCartAddress } from '../../hooks/useCart';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { CartView } from '../../services/offline/cartView';
import { formatAddress } from '../../utils/formatAddress';

interface AddressChoicesProps {
  selectedId: string | undefined;
  onSelected: () => void;
  onAdd: () => void;
}

function AddressChoices({ selectedId, onSelected, onAdd }: AddressChoicesProps): ReactElement {
  const { t } = useTranslation('cart');
  const getErrorMessage = useErrorMessage('cart');
  const { isOffline } = useNetworkStatus();
  const selectAddress = useSelectCartAddress();
  const addressesQuery = useAddresses();
  const markedId = selectAddress.isPending ? selectAddress.variables : selectedId;

  if (isOffline) return <Notice tone="neutral" icon="cloud-offline-outline" message={t('address.offline')} />;
  return (
    <>
      {selectAddress.error && <Notice tone="danger" message={getErrorMessage(selectAddress.error)} />}
      <QueryContent query={addressesQuery} skeleton={<ListSkeleton rowCount={2} imageSize={0} />}>
        {(addresses) => (
          <View role="radiogroup" style={styles.choices}>
            {addresses.map((address) => (
              <RadioCard
                key={address.id}
                title={address.label}
                subtitle={formatAddress(address)}
                isSelected={address.id === markedId}
                isDisabled={selectAddress.isPending && address.id !== markedId}
                onPress={() => selectAddress.mutate(address.id, { onSuccess: onSelected })}
              />
            ))}
          </View>
        )}
      </QueryContent>
      <Button variant="tinted" icon="add" label={t('address.add')} onPress={onAdd} />
    </>
  );
}

/** Shows the cart's delivery address, and opens the picker. */
export function DeliveryAddressRow({ address }: Pick<CartView, 'address'>): ReactElement {
  const { t } = useTranslation(['cart', 'common']);
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <View>
      <ListRow
        icon="location-outline"
        title={address ? t('address.deliverTo', { label: address.label }) : t('address.add')}
        subtitle={address && formatAddress(address)}
        trailing={
          <AppText variant="smallStrong" color="primary">
            {t('common:actions.change')}
          </AppText>
        }
        onPress={() => setIsPicking(true)}
      />
      {/* The sheet closes under the address form, and reopens with the new address in its list. */}
      <Sheet
        isOpen={isPicking && isFocused}
        onClose={() => setIsPicking(false)}
        title={t('address.sheetTitle')}
        subtitle={t('address.sheetSubtitle')}
      >
        <AddressChoices
          selectedId={address?.id}
          onSelected={() => setIsPicking(false)}
          onAdd={() => navigation.navigate('AddressForm')}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
