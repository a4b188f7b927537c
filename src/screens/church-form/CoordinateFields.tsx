import { LEBANON_BOUNDS, parseDecimal, toWesternDigits } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/staff/Columns';
import { TextField } from '../../components/ui';
import type { ChurchFieldsProps } from './churchValues';

const RANGES = {
  lat: { min: LEBANON_BOUNDS.minLat, max: LEBANON_BOUNDS.maxLat },
  lon: { min: LEBANON_BOUNDS.minLon, max: LEBANON_BOUNDS.maxLon },
};

/** "33.98, 35.62", as map apps copy a position. */
const PAIR_PATTERN = /^\s*\(?(-?\d+\.\d+)[,،\s]+(-?\d+\.\d+)\)?\s*$/;

interface CoordinateFieldsProps extends ChurchFieldsProps {
  onBlur(): void;
}

export function CoordinateFields(props: CoordinateFieldsProps): ReactNode {
  return (
    <Columns>
      <CoordinateField name="lat" {...props} />
      <CoordinateField name="lon" {...props} />
    </Columns>
  );
}

function CoordinateField({
  form,
  name,
  onBlur,
}: CoordinateFieldsProps & { name: 'lat' | 'lon' }): ReactNode {
  const { t } = useTranslation();
  const { min, max } = RANGES[name];

  function validateCoordinate(text: string): true | string {
    const value = parseDecimal(text);
    if (value === null) {
      return t(
        text.trim() === ''
          ? 'staff.position.required'
          : 'staff.position.notNumber',
      );
    }
    return (value >= min && value <= max) || t('errors.fields.outside_lebanon');
  }

  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: validateCoordinate },
  });

  function splitPair(text: string): void {
    const pair = toWesternDigits(text).match(PAIR_PATTERN);
    if (pair) {
      const options = { shouldDirty: true, shouldValidate: true };
      form.setValue('lat', pair[1], options);
      form.setValue('lon', pair[2], options);
    }
  }

  function changeText(text: string): void {
    const isKeystroke = text.slice(0, -1) === field.value;
    field.onChange(text);
    form.setValue('positionAccuracy', 'exact', { shouldDirty: true });
    // A pair that is being typed matches before its last digit, so it is split on blur.
    if (!isKeystroke) {
      splitPair(text);
    }
  }

  return (
    <TextField
      ref={field.ref}
      label={t(`staff.position.${name}`)}
      error={fieldState.error?.message}
      value={field.value}
      onChangeText={changeText}
      onBlur={() => {
        splitPair(field.value);
        onBlur();
      }}
      textDirection="ltr"
      inputMode="decimal"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus(name === 'lat' ? 'lon' : 'town')}
    />
  );
}
