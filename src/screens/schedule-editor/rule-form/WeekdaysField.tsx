import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Field, Text, Touchable } from '../../../components/ui';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../../theme/tokens';
import { ALL_WEEKDAYS } from '../rulePresets';
import type { RuleValues } from './ruleValues';

export function WeekdaysField(): ReactNode {
  const text = useScheduleText();
  const styles = useStyles();
  const { control } = useFormContext<RuleValues>();
  const { field, fieldState } = useController({
    control,
    name: 'weekdays',
    rules: {
      validate: value =>
        value.length > 0 || text.t('errors.fields.weekdays_required'),
    },
  });

  function toggleWeekday(toggled: number): void {
    field.onChange(
      ALL_WEEKDAYS.filter(
        weekday => field.value.includes(weekday) !== (weekday === toggled),
      ),
    );
  }

  return (
    <Field
      focusRef={field.ref}
      label={text.t('scheduleEditor.fields.weekdays')}
      error={fieldState.error?.message}
    >
      <View style={styles.toggles}>
        {ALL_WEEKDAYS.map(weekday => {
          const isChecked = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={text.formatWeekday(weekday)}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.toggle, isChecked && styles.checked]}
            >
              <Text
                variant="caption"
                weight="semibold"
                color={isChecked ? 'onAccent' : 'text'}
              >
                {text.formatShortWeekday(weekday)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  toggle: {
    flexGrow: 1,
    flexBasis: isLargeText ? '30%' : '21%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: SIZE.border,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
