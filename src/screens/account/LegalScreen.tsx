import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { PRIVACY_POLICY } from '../../legal/privacyPolicy';
import { TERMS_OF_USE } from '../../legal/termsOfUse';
import type { RouteProps } from '../../navigation/types';
import { GrievanceContact } from './GrievanceContact';

const DOCUMENTS = { terms: TERMS_OF_USE, privacy: PRIVACY_POLICY };

export function LegalScreen({ route }: RouteProps<'Legal'>): ReactElement {
  const { document } = route.params;
  const { t } = useTranslation('account');
  const { formatFullDate } = useFormatters();
  const { updatedOn, summary, sections } = DOCUMENTS[document];
  const language = useLanguage();

  return (
    <Screen
      header={
        <Header title={t(`legal.${document}`)} subtitle={t('legal.updatedOn', { date: formatFullDate(updatedOn) })} />
      }
    >
      <ScrollContent>
        <Group isPadded>
          {language !== 'en' && <Notice message={t('legal.englishOnly')} />}
          <AppText variant="bodyMedium">{summary}</AppText>
          {sections.map(({ heading, paragraphs }, index) => (
            <View key={heading} style={styles.section}>
              <AppText role="heading" variant="heading">{`${index + 1}. ${heading}`}</AppText>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} color="textSecondary" selectable>
                  {paragraph}
                </AppText>
              ))}
            </View>
          ))}
        </Group>
        <GrievanceContact />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.md },
});
