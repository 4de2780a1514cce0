import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { sizes } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useMe } from '../../hooks/useMe';
import { Avatar } from './Avatar';
import { QueryRow } from './QueryRow';

export function CompanyRow(): ReactElement {
  const navigation = useAppNavigation();
  const { getStateName } = useFormatters();
  const query = useMe();

  return (
    <QueryRow query={query}>
      {({ company }) =>
        company && (
          <ListRow
            leading={<Avatar name={company.legalName} size={sizes.thumbnail} />}
            title={company.legalName}
            subtitle={`${company.gstin} · ${getStateName(company.stateCode)}`}
            onPress={() => navigation.navigate('Company')}
          />
        )
      }
    </QueryRow>
  );
}
