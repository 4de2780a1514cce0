import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';

/** `categories` is empty until an operator sets them. */
export function SellerCategories({ categories }: Pick<Schema<'Company'>, 'categories'>): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { getCategoryName } = useFormatters();
  const hasCategories = categories.length > 0;
  const requestCategories = () =>
    navigation.navigate('TicketCreate', { topic: 'technical', message: t('company.requestCategoriesMessage') });

  return (
    <>
      <SectionLabel title={t('company.categories')} />
      <Group isPadded>
        <AppText variant="small" color="textSecondary">
          {t(hasCategories ? 'company.categoriesHint' : 'company.noCategories')}
        </AppText>
        {hasCategories ? (
          <View style={styles.pills}>
            {categories.map((category) => (
              <StatusPill key={category} tone="info" label={getCategoryName(category)} />
            ))}
          </View>
        ) : (
          <Button variant="tinted" label={t('company.requestCategories')} onPress={requestCategories} />
        )}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
