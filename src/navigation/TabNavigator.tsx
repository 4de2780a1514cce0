import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { colors, typography } from '../constants/theme';
import { useUnreadNotificationCount } from '../hooks/useNotifications';
import { getTabScreen } from './routes';
import type { TabName, TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
/** Five labels fit a 360-point window up to this font scale. */
const MAX_LABEL_SCALE = 1.15;
const TAB_ICONS = {
  Home: 'home',
  Catalog: 'grid',
  Quotes: 'document-text',
  Orders: 'cube',
  Account: 'person',
  Inbox: 'file-tray-full',
  Alerts: 'notifications',
} as const;

interface TabNavigatorProps {
  tabNames: TabName[];
  badgeCounts?: Partial<Record<TabName, number>>;
}

function TabNavigator({ tabNames, badgeCounts }: TabNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        popToTopOnBlur: true,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarBadge: badgeCounts?.[route.name] || undefined,
        tabBarBadgeStyle: styles.badge,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant="badge"
            color={focused ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {children}
          </AppText>
        ),
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name]} color="primary" />
          ) : (
            <Icon name={`${TAB_ICONS[route.name]}-outline`} color="textSecondary" />
          ),
      })}
    >
      {tabNames.map((name) => (
        <Tab.Screen key={name} name={name} component={getTabScreen(name)} />
      ))}
    </Tab.Navigator>
  );
}

export function BuyerTabs(): ReactElement {
  return <TabNavigator tabNames={['Home', 'Catalog', 'Quotes', 'Orders', 'Account']} />;
}

export function SellerTabs(): ReactElement {
  const unreadCount = useUnreadNotificationCount();
  return <TabNavigator tabNames={['Inbox', 'Alerts', 'Account']} badgeCounts={{ Alerts: unreadCount }} />;
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: colors.primary,
    fontFamily: typography.badge.fontFamily,
    fontSize: typography.badge.fontSize,
  },
});
