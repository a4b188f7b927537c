import type { Coordinates } from '@naqous/domain';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Move from 'lucide-react-native/icons/move';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Text } from '../../components/ui';
import {
  parsePosition,
  POSITION_FIELDS,
  type ChurchFieldsProps,
} from './churchValues';

interface PositionNoticeProps extends ChurchFieldsProps {
  onRestored(position: Coordinates): void;
}

/** Offers to undo a move, since a tap meant to stop the scroll or close the keyboard can move the pin. */
export function PositionNotice({
  form,
  onRestored,
}: PositionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control, name: POSITION_FIELDS });
  const stored = form.formState.defaultValues ?? {};
  const storedPosition = parsePosition(stored.lat ?? '', stored.lon ?? '');
  const isMoved =
    storedPosition !== null &&
    POSITION_FIELDS.some((name, index) => values[index] !== stored[name]);
  const [, , accuracy] = values;

  function restorePosition(position: Coordinates): void {
    POSITION_FIELDS.forEach(name =>
      form.setValue(name, stored[name] ?? '', {
        shouldDirty: true,
        shouldValidate: true,
      }),
    );
    onRestored(position);
  }

  return (
    <>
      {isMoved && (
        <Banner
          tone="accent"
          icon={Move}
          message={t('staff.position.moved')}
          action={{
            label: t('staff.position.undo'),
            onPress: () => restorePosition(storedPosition),
          }}
        />
      )}
      {accuracy === 'approximate' ? (
        <Banner
          icon={MapPinned}
          title={t('staff.flags.approximate')}
          message={t('staff.position.approximate')}
        />
      ) : (
        !isMoved && (
          <Text variant="caption" color="textSecondary">
            {t('staff.position.hint')}
          </Text>
        )
      )}
    </>
  );
}
