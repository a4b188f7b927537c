import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Chip,
  ChoiceSheet,
  MultiChoiceSheet,
  type Choice,
} from '../../components/ui';
import { getSelectedLabels } from './filterLabels';

interface FilterProps<Value> {
  title: string;
  options: Choice<Value>[];
}

interface ChipButtonProps {
  title: string;
  selectedLabels: string[];
  onPress(): void;
}

function ChipButton({
  title,
  selectedLabels,
  onPress,
}: ChipButtonProps): ReactNode {
  const { t } = useTranslation();
  const value = selectedLabels.join(t('common.listSeparator'));
  return (
    <Chip
      label={value || title}
      accessibilityLabel={
        value ? t('search.filters.selected', { title, value }) : title
      }
      isSelected={value !== ''}
      trailingIcon={ChevronDown}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    />
  );
}

interface FilterChipProps<Value> extends FilterProps<Value> {
  /** Labels the option that removes the filter. */
  anyLabel: string;
  value: Value | null;
  onChange(value: Value | null): void;
}

/** A chip that shows the chosen option and opens a sheet of the others. */
export function FilterChip<Value extends string>({
  title,
  options,
  anyLabel,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChipButton
        title={title}
        selectedLabels={getSelectedLabels(options, [value])}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet<Value | null>
        isVisible={isOpen}
        title={title}
        options={[{ value: null, label: anyLabel }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface MultiFilterChipProps<Value> extends FilterProps<Value> {
  subtitle: string;
  values: readonly Value[];
  onChange(values: Value[]): void;
}

export function MultiFilterChip<Value extends string>({
  title,
  subtitle,
  options,
  values,
  onChange,
}: MultiFilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChipButton
        title={title}
        selectedLabels={getSelectedLabels(options, values)}
        onPress={() => setIsOpen(true)}
      />
      <MultiChoiceSheet
        isVisible={isOpen}
        title={title}
        subtitle={subtitle}
        options={options}
        values={[...values]}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
