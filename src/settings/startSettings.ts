import { applyLanguage } from '../i18n/i18n';
import { chooseLanguage } from '../i18n/language';
import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import { settingsStore } from './settingsStore';

/** Loads the settings and keeps the app's language in step with them. */
export function startSettings({
  locale,
  storage,
}: Pick<Services, 'locale' | 'storage'>): Unsubscribe {
  const unsubscribe = settingsStore.useStore.subscribe(({ value, status }) => {
    if (status !== 'loading') {
      applyLanguage(
        value.language ?? chooseLanguage(locale.getLanguageCodes()),
      );
    }
  });
  const stopStore = settingsStore.start(storage);
  return () => {
    unsubscribe();
    stopStore();
  };
}
