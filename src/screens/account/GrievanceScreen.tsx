import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import type { RouteProps } from '../../navigation/types';
import { GrievanceContact } from './GrievanceContact';

export function GrievanceScreen({ navigation }: RouteProps<'Grievance'>): ReactElement {
  const { t } = useTranslation('account');

  return (
    <Screen header={<Header title={t('grievance.title')} />}>
      <ScrollContent>
        <Group isPadded>
          <AppText role="heading" variant="title">
            {t('grievance.heading')}
          </AppText>
          <AppText color="textSecondary">{t('grievance.message')}</AppText>
        </Group>
        <GrievanceContact />
        <SectionLabel title={t('grievance.otherHelp')} />
        <Group>
          <ListRow
            leading={<IconCircle icon="headset-outline" />}
            title={t('grievance.support')}
            subtitle={t('grievance.supportHint')}
            onPress={() => navigation.navigate('Tickets')}
          />
        </Group>
      </ScrollContent>
    </Screen>
  );
}
