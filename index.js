import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { registerHeadlessRefresh } from './src/native/backgroundRefresh';
import { createNativeServices } from './src/native/createNativeServices';
import { registerNotificationTapHandlers } from './src/native/notificationTaps';
import { runBackgroundRefresh } from './src/reminders/runBackgroundRefresh';

// The system can call these handlers in a process that never mounts App.
registerNotificationTapHandlers();
registerHeadlessRefresh(() => runBackgroundRefresh(createNativeServices({})));

AppRegistry.registerComponent(appName, () => App);
