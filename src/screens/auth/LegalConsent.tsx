import type { ReactElement, ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function LegalLink({ document, children }: { document: 'terms' | 'privacy'; children?: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <AppText
      role="link"
      variant="captionStrong"
      color="primary"
      onPress={() => navigation.navigate('Legal', { document })}
    >
      {children}
    </AppText>
  );
}

export function LegalConsent(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      <Trans
        t={t}
        i18nKey="signIn.consent"
        components={{ terms: <LegalLink document="terms" />, privacy: <LegalLink document="privacy" /> }}
      />
    </AppText>
  );
}
