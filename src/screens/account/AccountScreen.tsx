import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '../../components/CartButton';
import { GroupGap } from '../../components/Divider';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useMe } from '../../hooks/useMe';
import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import { useRefreshQueries } from '../../hooks/useRefreshQueries';
import { useSignOut } from '../../hooks/useSignOut';
import { LANGUAGE_NAMES } from '../../i18n';
import { CompanyRow } from './CompanyRow';
import { BuyerCompanySection, SellerCompanySection } from './CompanySection';

const SHOWN_QUERY_ROOTS = ['me', 'credit', 'addresses', 'team', 'notifications'];

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const refreshAccount = useRefreshQueries(SHOWN_QUERY_ROOTS);
  const isBuyer = useSession().user?.role === 'buyer';
  const { dataUpdatedAt } = useMe();
  const unreadCount = useUnreadNotificationCount();
  const language = useLanguage();
  const signOut = useSignOut();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <Screen
      header={<Header title={t('common:tabs.Account')} actions={isBuyer && <CartButton />} />}
      dataUpdatedAt={dataUpdatedAt}
    >
      <ScrollContent onRefresh={refreshAccount}>
        <CompanyRow />
        {isBuyer ? <BuyerCompanySection /> : <SellerCompanySection />}

        <SectionLabel title={t('sections.you')} />
        <Group hasDividers>
          <ListRow icon="person-outline" title={t('profile.title')} onPress={() => navigation.navigate('Profile')} />
          <ListRow
            icon="notifications-outline"
            title={t('rows.notifications')}
            value={unreadCount > 0 ? t('rows.unread', { unreadCount }) : undefined}
            onPress={() => (isBuyer ? navigation.navigate('Notifications') : openTab('Alerts'))}
          />
          <ListRow
            icon="language-outline"
            title={t('common:language.title')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
          <ListRow
            icon="headset-outline"
            title={t(isBuyer ? 'rows.buyerSupport' : 'rows.sellerSupport')}
            onPress={() => navigation.navigate('Tickets')}
          />
        </Group>

        <SectionLabel title={t('sections.about')} />
        <Group hasDividers>
          <ListRow
            icon="document-text-outline"
            title={t('legal.terms')}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('legal.privacy')}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <ListRow icon="mail-outline" title={t('grievance.title')} onPress={() => navigation.navigate('Grievance')} />
        </Group>

        <GroupGap />
        <Group hasDividers>
          <ListRow icon="log-out-outline" title={t('rows.signOut')} trailing={null} onPress={signOut} />
          <ListRow
            icon="trash-outline"
            title={t('deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteData')}
          />
        </Group>
      </ScrollContent>
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </Screen>
  );
}
