import { createPersistedStore } from '../storage/createPersistedStore';
import { DEFAULT_SETTINGS, parseSettings, type Settings } from './settings';

export const settingsStore = createPersistedStore<Settings>({
  key: 'settings',
  initialValue: DEFAULT_SETTINGS,
  parse: parseSettings,
});

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return settingsStore.useStore(state => state.value[key]);
}

export function updateSettings(changes: Partial<Settings>): void {
  settingsStore.update(settings => ({ ...settings, ...changes }));
}
