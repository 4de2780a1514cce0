import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BareTextInput } from '../../components/form/BareTextInput';
import { getFieldBoxStyle } from '../../components/form/Field';
import { spacing } from '../../constants/theme';
import { CODE_LENGTH, extractCode } from './extractCode';

const BOX_HEIGHT = 56;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input over a box per digit, so that SMS autofill, paste and screen readers see a single field. */
export function CodeInput({ value, onChange, isInvalid }: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[getFieldBoxStyle({ isInvalid, isFocused: isFocused && index === activeIndex }), styles.box]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <BareTextInput
        aria-label={t('code.label')}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: BOX_HEIGHT, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less, which would disable the paste menu.
  input: { opacity: 0.02, color: 'transparent' },
});
