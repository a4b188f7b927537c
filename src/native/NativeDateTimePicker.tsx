import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { uses24HourClock } from 'react-native-localize';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../platform/views';
import { useTheme } from '../theme/theme';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** iOS takes its month names, digits and hour cycle from the locale. Android follows the system. */
function getIosLocale(language: string, is24Hour: boolean): string {
  const hourCycle = is24Hour ? 'h23' : 'h12';
  return `${language}_LB@calendar=gregorian;numbers=latn;hours=${hourCycle}`;
}

export function NativeDateTimePicker({
  isVisible,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark, language } = useTheme();
  // A new Date object would reset the open picker on each render.
  const date = useMemo(() => parsePickerValue(mode, value), [mode, value]);
  const is24Hour = uses24HourClock();
  return (
    <ModalDateTimePicker
      isVisible={isVisible}
      mode={mode}
      date={date}
      is24Hour={is24Hour}
      locale={getIosLocale(language, is24Hour)}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      buttonTextColorIOS={colors.accent}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={pickedDate => onConfirm(formatPickerValue(mode, pickedDate))}
      onCancel={onCancel}
    />
  );
}
