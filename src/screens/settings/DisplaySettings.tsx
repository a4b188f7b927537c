import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/ui';
import { LANGUAGES } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import { APPEARANCES } from '../../settings/settings';
import { updateSettings, useSetting } from '../../settings/settingsStore';
import { ChoiceSettingRow } from './ChoiceSettingRow';

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const currentAppearance = useSetting('appearance');
  return (
    <Group title={t('settings.display')}>
      <ChoiceSettingRow
        icon={Languages}
        title={t('settings.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={currentLanguage}
        onChange={language => updateSettings({ language })}
      />
      <ChoiceSettingRow
        icon={SunMoon}
        title={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
          description:
            value === 'system' ? t('settings.systemAppearanceHint') : undefined,
        }))}
        value={currentAppearance}
        onChange={appearance => updateSettings({ appearance })}
      />
    </Group>
  );
}
