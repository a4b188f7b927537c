import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Field, type FieldProps } from './Field';
import { Icon, type IconGlyph } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface SelectFieldProps extends FieldProps {
  /** The chosen value in words; null shows the placeholder. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconGlyph;
  onPress(): void;
  onClear?(): void;
}

/** A field that opens a sheet or a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon = ChevronDown,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const text = valueText ?? placeholder ?? t('common.choose');
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <Field {...fieldProps}>
      <View
        style={[boxStyles.box, Boolean(fieldProps.error) && boxStyles.invalid]}
      >
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          accessibilityHint={fieldProps.error ?? fieldProps.hint}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}
        >
          <Text
            color={valueText ? 'text' : 'textSecondary'}
            style={styles.text}
          >
            {text}
          </Text>
          {!isClearable && <Icon glyph={icon} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            glyph={X}
            size="small"
            color="textSecondary"
            label={`${t('common.clear')}: ${fieldProps.label}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
