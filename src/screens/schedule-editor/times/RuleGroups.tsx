import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/ui';
import type { EditedChurch } from '../editedChurch';
import { getRulePreset, RULE_PRESETS } from '../rulePresets';
import { RuleRow } from './RuleRow';

/** The rules, in one card per preset. */
export function RuleGroups({ church, denomination }: EditedChurch): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = denomination.easterCalendar;
  return RULE_PRESETS.map(preset => {
    const rules = church.rules
      .filter(rule => getRulePreset(rule, calendar) === preset)
      .sort((a, b) => a.startTime.localeCompare(b.startTime));
    return (
      rules.length > 0 && (
        <Group key={preset} title={t(`scheduleEditor.groups.${preset}`)}>
          {rules.map(rule => (
            <RuleRow
              key={rule.id}
              rule={rule}
              calendar={calendar}
              isWeekly={preset === 'weekly' || preset === 'season'}
              onPress={() =>
                navigation.navigate('RuleForm', {
                  churchId: church.id,
                  ruleId: rule.id,
                })
              }
            />
          ))}
        </Group>
      )
    );
  });
}
