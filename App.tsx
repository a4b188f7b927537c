import { useState, type ReactElement } from 'react';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { AppRoot } from './src/AppRoot';
import { createNativeServices } from './src/native/createNativeServices';
import type { LaunchProps } from './src/native/launchProps';

export default function App(launchProps: LaunchProps): ReactElement {
  const [services] = useState(() => createNativeServices(launchProps));
  return <AppRoot services={services} initialMetrics={initialWindowMetrics} />;
}
