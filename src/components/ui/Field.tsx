import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useScrollIntoView } from './FormScrollView';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** Lets a form scroll to an invalid control that takes no keyboard focus. */
  focusRef?: Ref<{ focus(): void }>;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint under it. */
export function Field({
  label,
  hint,
  error,
  isOptional = false,
  focusRef,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(
    focusRef,
    () => ({ focus: () => scrollIntoView(viewRef.current) }),
    [scrollIntoView],
  );
  const note = error ?? hint;
  return (
    <View ref={viewRef} style={[styles.field, style]}>
      <Text variant="caption" weight="semibold">
        {label}
        {isOptional && (
          <Text variant="caption" color="textSecondary">
            {` (${t('common.optional')})`}
          </Text>
        )}
      </Text>
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
