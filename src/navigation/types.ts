import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParamList = {
  Schedule: undefined;
  History: undefined;
  Hours: undefined;
  DailySignoff: undefined;
};

export type ClockConfirmParams =
  | {type: 'in' | 'out'; visitId: string}
  | {type: 'in'; manualVisit: {clientId: string; serviceCode: string}};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VisitDetail: {visitId: string};
  /** `attemptId` selects a rejected attempt. Without it, the completed visit is shown. */
  HistoryDetail: {visitId: string; attemptId?: string};
  ClockConfirm: ClockConfirmParams;
  ManualVisit: undefined;
  Settings: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
