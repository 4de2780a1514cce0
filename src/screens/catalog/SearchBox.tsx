import { MAX_LINE_TEXT_LENGTH } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BareTextInput } from '../../components/form/BareTextInput';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';

interface SearchButtonProps {
  /** The current query or section. Without it, the button shows the placeholder. */
  text?: string;
  onPress: () => void;
}

/** Looks like the search input, and opens the screen that has one. */
export function SearchButton({ text, onPress }: SearchButtonProps): ReactElement {
  const { t } = useTranslation('catalog');
  return (
    <Touchable aria-label={text ? t('search.change', { text }) : t('search.open')} onPress={onPress} style={styles.box}>
      <Icon name="search" color="textSecondary" size={sizes.iconMedium} />
      <AppText color={text ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.text}>
        {text ?? t('search.placeholder')}
      </AppText>
    </Touchable>
  );
}

interface SearchInputProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchInput({ text, onChangeText, onSubmit }: SearchInputProps): ReactElement {
  const { t } = useTranslation('catalog');
  return (
    <View style={styles.box}>
      <Icon name="search" color="textSecondary" size={sizes.iconMedium} />
      <BareTextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={MAX_LINE_TEXT_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.imageFill,
  },
  text: { flex: 1, paddingRight: spacing.md },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
});
