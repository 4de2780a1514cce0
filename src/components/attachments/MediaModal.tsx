import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface MediaModalProps {
  title: string;
  /** An icon button at the right edge of the header. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The dark full-screen frame of the camera and the photo viewer. It is shown while it is mounted. */
export function MediaModal({ title, action, onClose, children }: MediaModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <IconButton isOnBrand icon="close" label={t('actions.close')} onPress={onClose} />
          <AppText
            role="heading"
            variant="strong"
            color="textInverse"
            align="center"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.action}>{action}</View>
        </View>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.text },
  header: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});
