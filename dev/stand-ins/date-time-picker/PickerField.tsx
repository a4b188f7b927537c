import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { useTheme } from '../../../src/theme/theme';
import { usePickerStyles } from './usePickerStyles';

const FIELD_RANGES = {
  year: { min: 2000, max: 2099, step: 1 },
  month: { min: 1, max: 12, step: 1 },
  day: { min: 1, max: 31, step: 1 },
  hour: { min: 0, max: 23, step: 1 },
  minute: { min: 0, max: 59, step: 5 },
};

interface PickerFieldProps {
  field: keyof typeof FIELD_RANGES;
  value: string;
  onChange(value: string): void;
  onSubmit(): void;
}

export function PickerField({
  field,
  value,
  onChange,
  onSubmit,
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = usePickerStyles();
  const { min, max, step } = FIELD_RANGES[field];

  function addToValue(delta: number): void {
    const valueCount = max - min + 1;
    const offset = (Number(value) || min) - min + delta;
    const wrapped = ((offset % valueCount) + valueCount) % valueCount;
    onChange(String(min + wrapped).padStart(2, '0'));
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`Increase ${field}`}
        style={styles.stepButton}
        onPress={() => addToValue(step)}
      >
        <ChevronUp color={colors.textSecondary} />
      </Pressable>
      <TextInput
        testID={`picker-${field}`}
        aria-label={field}
        inputMode="numeric"
        maxLength={String(max).length}
        selectTextOnFocus
        style={[styles.input, field === 'year' && styles.yearInput]}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      <Pressable
        role="button"
        aria-label={`Decrease ${field}`}
        style={styles.stepButton}
        onPress={() => addToValue(-step)}
      >
        <ChevronDown color={colors.textSecondary} />
      </Pressable>
    </View>
  );
}
