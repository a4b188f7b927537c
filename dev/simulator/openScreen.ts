import { CommonActions } from '@react-navigation/native';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { ScreenTarget } from './launchOptions';

const TAB_NAMES = ['Home', 'Search', 'Favourites', 'Settings'];

export function openScreen(target: ScreenTarget): void {
  const params = 'params' in target ? target.params : {};
  navigationRef.dispatch(
    TAB_NAMES.includes(target.name)
      ? CommonActions.navigate('Tabs', { screen: target.name }, { pop: true })
      : CommonActions.navigate(target.name, params),
  );
}
