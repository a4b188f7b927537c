import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/**
 * Switches the platform to Android until `jest.restoreAllMocks`. The returned
 * function calls the newest back listener that was added since.
 */
export function spyOnBackButton(): () => Promise<void> {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  return async () => {
    const listener = addListener.mock.lastCall?.[1];
    await act(async () =>
      listener?.({ type: 'hardwareBackPress', timeStamp: 0 }),
    );
  };
}
