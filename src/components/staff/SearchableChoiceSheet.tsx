import { normalizeText } from '@naqous/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  Group,
  SearchField,
  Sheet,
  Text,
  type Choice,
} from '../ui';

const MIN_SEARCHABLE_COUNT = 9;
/** A sheet is not virtualized, so a longer list is reached by typing. */
const MAX_VISIBLE_COUNT = 60;

interface SearchableChoiceSheetProps<Value> {
  isVisible: boolean;
  title: string;
  /** A radio choice closes the sheet; checkboxes leave it open. */
  role?: 'radio' | 'checkbox';
  options: Choice<Value>[];
  checkedValues: Value[];
  onChoose(value: Value): void;
  onClose(): void;
}

export function SearchableChoiceSheet<Value extends string | null>({
  isVisible,
  title,
  role = 'radio',
  options,
  checkedValues,
  onChoose,
  onClose,
}: SearchableChoiceSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const words = normalizeText(query).split(' ').filter(Boolean);
  const matches = options.filter(({ label, description = '' }) =>
    words.every(word =>
      normalizeText(`${label} ${description}`).includes(word),
    ),
  );

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  function chooseValue(value: Value): void {
    if (role === 'radio') {
      closeSheet();
    }
    onChoose(value);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={closeSheet}
      footer={
        role === 'checkbox' && (
          <Button label={t('common.done')} onPress={closeSheet} />
        )
      }
    >
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Group
        footer={
          matches.length > MAX_VISIBLE_COUNT
            ? t('staff.choices.typeForMore')
            : undefined
        }
      >
        {matches.slice(0, MAX_VISIBLE_COUNT).map(option => (
          <ChoiceRow
            key={String(option.value)}
            role={role}
            title={option.label}
            subtitle={option.description}
            isChecked={checkedValues.includes(option.value)}
            onPress={() => chooseValue(option.value)}
          />
        ))}
      </Group>
      {matches.length === 0 && (
        <Text color="textSecondary" isCentered>
          {t('staff.choices.none')}
        </Text>
      )}
    </Sheet>
  );
}
