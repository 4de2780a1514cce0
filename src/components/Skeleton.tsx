import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, opacities, radii, sizes, spacing } from '../constants/theme';
import { Group } from './Group';

const LINE_HEIGHT = 12;
const LINE_WIDTHS = ['85%', '55%', '35%', '70%'] as const;
const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A grey block in the shape of loading content. The default is one line of text. */
export function Skeleton({ width = '100%', height = LINE_HEIGHT }: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

/** Pulses the skeleton blocks inside it, and labels them as one loading indicator. */
export function SkeletonFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.pressed, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.frame, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  /** 0 omits the image. */
  imageSize?: number;
  lineCount?: 2 | 3 | 4;
}

export function ListSkeleton({
  rowCount = 6,
  imageSize = sizes.thumbnail,
  lineCount = 2,
}: ListSkeletonProps): ReactElement {
  return (
    <Group hasDividers>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {imageSize > 0 && <Skeleton width={imageSize} height={imageSize} />}
          <View style={styles.lines}>
            {LINE_WIDTHS.slice(0, lineCount).map((width) => (
              <Skeleton key={width} width={width} />
            ))}
          </View>
        </View>
      ))}
    </Group>
  );
}

/** The shape of a detail header above a few rows. */
export function DetailSkeleton({ imageSize }: Pick<ListSkeletonProps, 'imageSize'>): ReactElement {
  return (
    <View style={styles.groups}>
      <Group isPadded>
        <Skeleton width="28%" height={spacing.xl} />
        <Skeleton width="55%" height={spacing.xxl} />
        <Skeleton width="40%" />
      </Group>
      <ListSkeleton rowCount={4} imageSize={imageSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.input, backgroundColor: colors.track },
  frame: { flexShrink: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.md },
  groups: { gap: spacing.sm },
});
