import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { illustrations, type IllustrationName } from '../constants/images';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

const CIRCLE_SIZE = 132;

interface EmptyStateProps {
  image: IllustrationName;
  title: string;
  message?: string;
  action?: ComponentProps<typeof Button>;
  secondaryAction?: ComponentProps<typeof Button>;
}

export function EmptyState({ image, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Image source={illustrations[image]} contentFit="contain" accessibilityLabel="" style={styles.image} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.infoFill,
  },
  image: { width: '76%', height: '76%' },
  actions: { marginTop: spacing.md, gap: spacing.xs },
});
