import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** The links are outside the sentence, because inline text cannot have a full touch target. */
export function LegalConsent(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();

  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('signIn.consent')}
      </AppText>
      <View style={styles.links}>
        {DOCUMENTS.map((document) => (
          <TextButton
            key={document}
            role="link"
            label={t(`signIn.documents.${document}`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl, paddingVertical: spacing.sm },
});
