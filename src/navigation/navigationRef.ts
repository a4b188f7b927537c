import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './routes';

/** For navigation that starts outside a screen, such as a notification tap. */
export const navigationRef = createNavigationContainerRef<RootParams>();
