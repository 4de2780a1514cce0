import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandHeader } from '../../components/BrandHeader';
import { Icon } from '../../components/Icon';
import { LanguageSheet } from '../../components/LanguageSheet';
import { Logo } from '../../components/Logo';
import { Touchable } from '../../components/Touchable';
import { illustrations, type IllustrationName } from '../../constants/images';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n';

const TILE_ROWS: IllustrationName[][] = [
  ['drill', 'grinder', 'helmet'],
  ['flapDisc', 'chuck', 'toolTrolley'],
];
/** A shorter window shows one row of tiles, so that the form stays in view. */
const MIN_HEIGHT_FOR_ALL_ROWS = 780;
const TILE_HEIGHT = 92;

export function SignInHero(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { height, fontScale } = useWindowDimensions();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const tileRows = height / fontScale < MIN_HEIGHT_FOR_ALL_ROWS ? TILE_ROWS.slice(0, 1) : TILE_ROWS;

  return (
    <BrandHeader style={styles.hero}>
      <View style={styles.brandRow}>
        <Logo />
        <AppText variant="title" color="textInverse" style={styles.brandName}>
          {t('common:appName')}
        </AppText>
        <Touchable
          aria-label={t('signIn.language', { name: languageName })}
          onPress={() => setIsLanguageSheetOpen(true)}
          style={styles.language}
        >
          <Icon name="language-outline" color="textInverse" size={sizes.iconMedium} />
          <AppText variant="smallStrong" color="textInverse">
            {languageName}
          </AppText>
          <Icon name="chevron-down" color="textInverse" size={sizes.iconSmall} />
        </Touchable>
      </View>
      <AppText role="heading" variant="amount" color="textInverse">
        {t('signIn.headline')}
      </AppText>
      <AppText variant="smallMedium" color="textInverseSecondary">
        {t('signIn.tagline')}
      </AppText>
      <View aria-hidden style={styles.tiles}>
        {tileRows.map((names, rowIndex) => (
          <View key={rowIndex} style={styles.tileRow}>
            {names.map((name) => (
              <View key={name} style={styles.tile}>
                <Image source={illustrations[name]} contentFit="contain" accessibilityLabel="" style={styles.image} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  brandName: { flex: 1 },
  language: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tiles: { marginTop: spacing.md, gap: spacing.md },
  tileRow: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    height: TILE_HEIGHT,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.imageFill,
  },
  image: { flex: 1 },
});
