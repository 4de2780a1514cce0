import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ListSkeleton, SkeletonFrame } from '../../components/Skeleton';
import { sizes } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { Avatar } from './Avatar';

/** Has its own loading and error states, so that sign-out stays reachable when the company cannot be loaded. */
export function CompanyRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getStateName } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useMe();
  const company = data?.company;

  if (company) {
    return (
      <Group>
        <ListRow
          leading={<Avatar name={company.legalName} size={sizes.thumbnail} />}
          title={company.legalName}
          subtitle={`${company.gstin} · ${getStateName(company.stateCode)}`}
          onPress={() => navigation.navigate('Company')}
        />
      </Group>
    );
  }
  if (error) {
    return (
      <Group isPadded>
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('actions.retry'), onPress: refetch }}
        />
      </Group>
    );
  }
  return (
    <SkeletonFrame>
      <ListSkeleton rowCount={1} />
    </SkeletonFrame>
  );
}
