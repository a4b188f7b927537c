import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import type { Direction } from '../../i18n/language';
import { useTheme } from '../../theme/theme';
import { SIZE, SPACING } from '../../theme/tokens';
import { useScrollIntoView } from './FormScrollView';
import { useFieldBoxStyles } from './useFieldBoxStyles';
import { useTextStyle } from './useTextStyle';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** The direction of the typed text, such as `ltr` for a phone number. Defaults to the app's. */
  textDirection?: Direction;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  textDirection,
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const { colors, direction, isDark } = useTheme();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = useTextStyle('body');
  const boxRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();

  // iOS does not follow the focused field when the keyboard shrinks its scroll view.
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(boxRef.current),
    );
    return () => subscription.remove();
  }, [isFocused, scrollIntoView]);

  const writingDirection = textDirection ?? direction;
  // A line height shifts the text of an iOS input, so it is left out.
  const textStyle: TextStyle = {
    fontFamily,
    fontSize,
    color: colors.text,
    writingDirection,
    textAlign: writingDirection === 'rtl' ? 'right' : 'left',
  };
  return (
    <View
      ref={boxRef}
      style={[
        boxStyles.box,
        isFocused && boxStyles.focused,
        isInvalid && boxStyles.invalid,
        isInvalid && isFocused && boxStyles.invalidFocused,
      ]}
    >
      {leading && <View style={boxStyles.leading}>{leading}</View>}
      <TextInput
        allowFontScaling={false}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          textStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: SIZE.multilineField, textAlignVertical: 'top' },
});
