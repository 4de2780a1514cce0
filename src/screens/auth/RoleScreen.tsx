import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { RadioCard } from '../../components/RadioCard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { DetailSkeleton, SkeletonFrame } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import type { RouteProps } from '../../navigation/types';
import { AccountExitActions } from './AccountExitActions';
import { InvitationForm } from './InvitationForm';
import { STEP_COUNT, StepIntro } from './StepIntro';

const ROLE_OPTIONS = [
  { role: 'buyer', icon: 'cart-outline' },
  { role: 'seller', icon: 'storefront-outline' },
] as const;

/** The first screen of a user without a company. A colleague's invitation comes before the choice of a role. */
export function RoleScreen({ navigation }: RouteProps<'Role'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const me = useMe();
  const [selectedRole, setSelectedRole] = useState<'buyer' | 'seller'>('buyer');
  const invitation = me.data?.invitations[0];

  if (invitation) return <InvitationForm key={invitation.id} invitation={invitation} />;
  if (me.isLoading)
    return (
      <Screen header={<Header title={t('role.header')} />}>
        <SkeletonFrame>
          <DetailSkeleton />
        </SkeletonFrame>
      </Screen>
    );

  return (
    <Screen
      background="surface"
      header={<Header title={t('role.header')} subtitle={t('step', { step: 1, stepCount: STEP_COUNT })} />}
      footer={
        <Button
          label={t('common:actions.continue')}
          onPress={() => navigation.navigate('CompanySetup', { role: selectedRole })}
        />
      }
    >
      <ScrollContent isPadded onRefresh={me.refetch}>
        <StepIntro step={1} title={t('role.title')} subtitle={t('role.subtitle')} />
        <View role="radiogroup" aria-label={t('role.title')} style={styles.options}>
          {ROLE_OPTIONS.map(({ role, icon }) => (
            <RadioCard
              key={role}
              icon={icon}
              title={t(`role.${role}.title`)}
              subtitle={t(`role.${role}.subtitle`)}
              isSelected={role === selectedRole}
              onPress={() => setSelectedRole(role)}
            />
          ))}
        </View>
        <AccountExitActions />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
