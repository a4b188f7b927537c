import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Field } from '../../../components/ui';
import { RULE_PRESETS, type RulePreset } from '../rulePresets';
import { getPresetValues, type RuleValues } from './ruleValues';

export function PresetField(): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, reset } = useFormContext<RuleValues>();
  const chosenPreset = useWatch({ control, name: 'preset' });

  function choosePreset(preset: RulePreset): void {
    if (preset !== chosenPreset) {
      const values = getValues();
      reset(
        { ...values, ...getPresetValues(preset, values) },
        { keepDefaultValues: true },
      );
    }
  }

  return (
    <Field label={t('scheduleEditor.fields.preset')}>
      <ChipRow>
        {RULE_PRESETS.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={t(`scheduleEditor.presets.${preset}`)}
            isSelected={preset === chosenPreset}
            onPress={() => choosePreset(preset)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
