import { formatRupees } from '@dhuri/domain';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useUserStorage } from '../../context/useUserStorage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { discardUnconfirmedCheckout } from '../../hooks/usePlaceOrder';

interface UnconfirmedCheckoutProps {
  totalPaise: number;
  isSubmitting: boolean;
  onContinue: () => void;
}

/** Offers to repeat a checkout that got no answer. */
export function UnconfirmedCheckout({ totalPaise, isSubmitting, onContinue }: UnconfirmedCheckoutProps): ReactElement {
  const { t } = useTranslation('cart');
  const navigation = useAppNavigation();
  const storage = useUserStorage();
  const queryClient = useQueryClient();
  const { isOffline } = useNetworkStatus();

  function reviewCart(): void {
    void discardUnconfirmedCheckout(storage);
    void queryClient.invalidateQueries();
    navigation.popTo('Cart');
  }

  return (
    <ScrollContent>
      <EmptyState
        image="trolley"
        title={t('resume.title')}
        message={t('resume.message', { amount: formatRupees(totalPaise) })}
        action={{ label: t('resume.continue'), isLoading: isSubmitting, isDisabled: isOffline, onPress: onContinue }}
        secondaryAction={{ label: t('resume.review'), isDisabled: isSubmitting, onPress: reviewCart }}
      />
    </ScrollContent>
  );
}
