import { CATEGORY_IDS, type CategoryId } from '@dhuri/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { categoryImages } from '../../../constants/images';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';

const RAIL_WIDTH = 96;

interface CategoryRailProps {
  selectedId: CategoryId;
  onSelect: (categoryId: CategoryId) => void;
}

export function CategoryRail({ selectedId, onSelect }: CategoryRailProps): ReactElement {
  const { getCategoryName } = useFormatters();

  return (
    <View style={styles.rail}>
      <ScrollView role="tablist" showsVerticalScrollIndicator={false}>
        {CATEGORY_IDS.map((categoryId) => {
          const isSelected = categoryId === selectedId;
          return (
            <Touchable
              key={categoryId}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(categoryId)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Image
                source={categoryImages[categoryId]}
                contentFit="contain"
                accessibilityLabel=""
                style={styles.image}
              />
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primary' : 'text'}
                align="center"
              >
                {getCategoryName(categoryId)}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, backgroundColor: colors.page },
  tab: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.page,
  },
  selectedTab: { backgroundColor: colors.surface, borderLeftColor: colors.primary },
  image: { width: sizes.thumbnail, height: sizes.thumbnail },
});
