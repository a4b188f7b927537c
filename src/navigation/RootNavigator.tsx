import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { AdminChangesScreen } from '../screens/admin/AdminChangesScreen';
import { AdminDenominationsScreen } from '../screens/admin/AdminDenominationsScreen';
import { AdminGate } from '../screens/admin/AdminGate';
import { AdminGroupingsScreen } from '../screens/admin/AdminGroupingsScreen';
import { AdminRecordsScreen } from '../screens/admin/AdminRecordsScreen';
import { AdminStaffScreen } from '../screens/admin/AdminStaffScreen';
import { AreaPickerScreen } from '../screens/area-picker/AreaPickerScreen';
import { BulkActionsScreen } from '../screens/bulk/BulkActionsScreen';
import { ChurchDetailScreen } from '../screens/church-detail/ChurchDetailScreen';
import { ChurchFormScreen } from '../screens/church-form/ChurchFormScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { ClosureFormScreen } from '../screens/schedule-editor/ClosureFormScreen';
import { EventFormScreen } from '../screens/schedule-editor/EventFormScreen';
import { RuleFormScreen } from '../screens/schedule-editor/RuleFormScreen';
import { ScheduleEditorScreen } from '../screens/schedule-editor/ScheduleEditorScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LocationHelpScreen } from '../screens/settings/LocationHelpScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { StaffGate } from '../screens/sign-in/StaffGate';
import { SpreadsheetScreen } from '../screens/spreadsheet/SpreadsheetScreen';
import { useStaffCacheLifecycle } from '../staff/useStaffCacheLifecycle';
import { useTheme } from '../theme/theme';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Root = createNativeStackNavigator<RootParams>();

function renderStaffLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <StaffGate>{children}</StaffGate>;
}

function renderAdminLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <StaffGate>
      <AdminGate>{children}</AdminGate>
    </StaffGate>
  );
}

export function RootNavigator(): ReactNode {
  const { isMotionReduced } = useTheme();
  useStaffCacheLifecycle();
  return (
    <Root.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      <Root.Screen name="Tabs" component={TabNavigator} />
      <Root.Screen name="AreaPicker" component={AreaPickerScreen} />
      <Root.Screen name="ChurchDetail" component={ChurchDetailScreen} />
      <Root.Screen name="Report" component={ReportScreen} />
      <Root.Screen name="Reminders" component={RemindersScreen} />
      <Root.Screen name="LocationHelp" component={LocationHelpScreen} />
      <Root.Screen name="About" component={AboutScreen} />
      <Root.Screen name="SignIn" component={SignInScreen} />
      <Root.Group screenLayout={renderStaffLayout}>
        <Root.Screen name="Dashboard" component={DashboardScreen} />
        <Root.Screen name="ChurchForm" component={ChurchFormScreen} />
        <Root.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
        <Root.Screen name="RuleForm" component={RuleFormScreen} />
        <Root.Screen name="EventForm" component={EventFormScreen} />
        <Root.Screen name="ClosureForm" component={ClosureFormScreen} />
        <Root.Screen name="Inbox" component={InboxScreen} />
        <Root.Screen name="Spreadsheet" component={SpreadsheetScreen} />
        <Root.Screen name="BulkActions" component={BulkActionsScreen} />
      </Root.Group>
      <Root.Group screenLayout={renderAdminLayout}>
        <Root.Screen name="Admin" component={AdminScreen} />
        <Root.Screen name="AdminStaff" component={AdminStaffScreen} />
        <Root.Screen name="AdminGroupings" component={AdminGroupingsScreen} />
        <Root.Screen
          name="AdminDenominations"
          component={AdminDenominationsScreen}
        />
        <Root.Screen name="AdminRecords" component={AdminRecordsScreen} />
        <Root.Screen name="AdminChanges" component={AdminChangesScreen} />
      </Root.Group>
    </Root.Navigator>
  );
}
