import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones, type Tone } from '../constants/theme';
import { useIosAnnouncement } from '../hooks/useIosAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  pending: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ComponentProps<typeof TextButton>;
  /** Puts the action under the message, for a label too long to stand beside it. */
  isStacked?: boolean;
}

/** A tinted box with a message. The danger tone is an alert for screen readers. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  isStacked,
}: NoticeProps): ReactElement {
  const { text, fill } = tones[tone];
  useIosAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={text} size={sizes.iconMedium} />
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          style={[styles.texts, !isStacked && styles.fill]}
        >
          {title ? (
            <AppText variant="smallStrong" color={text}>
              {title}
            </AppText>
          ) : null}
          <AppText variant={title ? 'small' : 'smallMedium'} color={text}>
            {message}
          </AppText>
        </View>
        {action && <TextButton color={text} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedBody: { flexDirection: 'column' },
  fill: { flex: 1 },
  texts: { gap: spacing.xs / 2 },
});
