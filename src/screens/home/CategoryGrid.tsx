import { CATEGORY_IDS } from '@dhuri/domain';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { categoryImages } from '../../constants/images';
import { colors, radii, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';

const TILE_HEIGHT = 88;
const ACTION_ICON_SIZE = 34;

interface TileProps {
  label: string;
  isAction?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ label, isAction, onPress, children }: TileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.cell}>
      <View style={[styles.tile, isAction && styles.actionTile]}>{children}</View>
      <AppText variant="captionStrong" color={isAction ? 'primary' : 'text'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function CategoryGrid(): ReactElement {
  const { t } = useTranslation('home');
  const { getCategoryName } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <Group style={styles.grid}>
      {CATEGORY_IDS.map((categoryId) => (
        <Tile
          key={categoryId}
          label={getCategoryName(categoryId)}
          onPress={() => navigation.navigate('ProductResults', { categoryId })}
        >
          <Image source={categoryImages[categoryId]} contentFit="contain" accessibilityLabel="" style={styles.image} />
        </Tile>
      ))}
      <Tile label={t('pasteList')} isAction onPress={() => navigation.navigate('PasteList')}>
        <Icon name="clipboard-outline" color="primary" size={ACTION_ICON_SIZE} />
      </Tile>
    </Group>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderTopWidth: 0,
  },
  cell: { width: '33.3%', paddingHorizontal: spacing.xs, gap: spacing.xs },
  tile: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.imageFill,
  },
  actionTile: { backgroundColor: colors.primaryTint },
  image: { width: '92%', height: '92%' },
});
