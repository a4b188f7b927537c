import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ChoiceRow } from './ChoiceRow';
import { Group } from './Group';
import { Sheet, type SheetProps } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceListProps<Value> extends Omit<
  SheetProps,
  'children' | 'footer'
> {
  options: Choice<Value>[];
}

interface ChoiceSheetProps<Value> extends ChoiceListProps<Value> {
  value: Value | null;
  onChange(value: Value): void;
}

/** Closes itself after a choice. */
export function ChoiceSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Group>
        {options.map(option => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}

interface MultiChoiceSheetProps<Value> extends ChoiceListProps<Value> {
  values: Value[];
  onChange(values: Value[]): void;
}

export function MultiChoiceSheet<Value extends string | number>({
  options,
  values,
  onChange,
  ...sheetProps
}: MultiChoiceSheetProps<Value>): ReactNode {
  const { t } = useTranslation();

  function toggleValue(toggled: Value): void {
    onChange(
      values.includes(toggled)
        ? values.filter(value => value !== toggled)
        : [...values, toggled],
    );
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <Group>
        {options.map(option => (
          <ChoiceRow
            key={option.value}
            role="checkbox"
            title={option.label}
            subtitle={option.description}
            isChecked={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
