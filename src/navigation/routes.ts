import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Search: undefined;
  Favourites: undefined;
  Settings: undefined;
};

/** A form without its record's id creates a new record. */
export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AreaPicker: undefined;
  ChurchDetail: { churchId: string };
  Report: { churchId: string };
  Reminders: undefined;
  LocationHelp: undefined;
  About: undefined;
  SignIn: undefined;
  Dashboard: undefined;
  ChurchForm: { churchId?: string };
  ScheduleEditor: { churchId: string };
  RuleForm: { churchId: string; ruleId?: string };
  EventForm: { churchId: string; eventId?: string };
  ClosureForm: { churchId: string; closureId?: string };
  Inbox: undefined;
  Spreadsheet: undefined;
  BulkActions: undefined;
  Admin: undefined;
  AdminStaff: undefined;
  AdminGroupings: undefined;
  AdminDenominations: undefined;
  AdminRecords: undefined;
  AdminChanges: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> =
  NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
