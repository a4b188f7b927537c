import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { Button, Text } from '../../../src/components/ui';
import type { DateTimePickerProps } from '../../../src/platform/views';
import { useTheme } from '../../../src/theme/theme';
import { PickerField } from './PickerField';
import { usePickerStyles } from './usePickerStyles';

const FORMATS = {
  date: { separator: '-', fields: ['year', 'month', 'day'] },
  time: { separator: ':', fields: ['hour', 'minute'] },
} as const;

function isValidValue(mode: 'date' | 'time', value: string): boolean {
  const isoText = mode === 'date' ? `${value}T00:00` : `2000-01-01T${value}`;
  return new Date(`${isoText}Z`).toJSON()?.startsWith(isoText) ?? false;
}

function PickerDialog({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const styles = usePickerStyles();
  const { separator, fields } = FORMATS[mode];
  const [parts, setParts] = useState(value.split(separator));
  const draft = parts.map(part => part.padStart(2, '0')).join(separator);
  const isValid = isValidValue(mode, draft);

  return (
    <View style={[styles.backdrop, { direction }]}>
      <Pressable accessible={false} style={styles.scrim} onPress={onCancel} />
      <View style={styles.dialog}>
        <View style={styles.fields}>
          {fields.map((field, index) => (
            <View key={field} style={styles.fieldGroup}>
              {index > 0 && (
                <Text isCentered style={styles.separator}>
                  {separator}
                </Text>
              )}
              <PickerField
                field={field}
                onSubmit={() => isValid && onConfirm(draft)}
                value={parts[index] ?? ''}
                onChange={text =>
                  setParts(parts.map((part, i) => (i === index ? text : part)))
                }
              />
            </View>
          ))}
        </View>
        <Button
          label={t('common.done')}
          isDisabled={!isValid}
          onPress={() => onConfirm(draft)}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}

/** Replaces the system's picker. Each field can be stepped or typed. */
export function DateTimePicker(
  props: DateTimePickerProps,
): ReactElement | null {
  if (!props.isVisible) {
    return null;
  }
  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <PickerDialog {...props} />
    </Modal>
  );
}
