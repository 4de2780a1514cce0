import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useCopyText } from '../../hooks/useCopyText';
import { useGrievanceContact } from '../../hooks/usePrivacy';
import { QueryRow } from './QueryRow';

export function GrievanceContact(): ReactElement {
  const { t } = useTranslation('account');
  const copyText = useCopyText();
  const query = useGrievanceContact();

  async function composeEmail(email: string): Promise<void> {
    try {
      await openURL(`mailto:${email}`);
    } catch {
      // The phone has no mail app.
      await copyText(email, t('grievance.email'));
    }
  }

  return (
    <>
      <SectionLabel title={t('grievance.officer')} />
      <QueryRow query={query}>
        {({ name, email }) => (
          <ListRow
            leading={<IconCircle icon="mail-outline" />}
            title={name}
            subtitle={email}
            onPress={() => composeEmail(email)}
          />
        )}
      </QueryRow>
    </>
  );
}
