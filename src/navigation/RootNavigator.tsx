import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {FormattersProvider} from '../hooks/useFormatters';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {useRecords} from '../hooks/useSession';
import {ClockConfirmScreen} from '../screens/clockConfirm/ClockConfirmScreen';
import {HistoryDetailScreen} from '../screens/history/HistoryDetailScreen';
import {ManualVisitScreen} from '../screens/manualVisit/ManualVisitScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {VisitDetailScreen} from '../screens/visitDetail/VisitDetailScreen';
import {useTheme} from '../theme';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Screens draw their own headers, because a native header truncates large text. */
export function RootNavigator(): ReactElement {
  const {isDark} = useTheme();
  const timezone = useRecords(records => records.agency.timezone);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <FormattersProvider timezone={timezone}>
      <NavigationContainer
        theme={isDark ? DarkTheme : DefaultTheme}
        documentTitle={{enabled: false}}
      >
        <Stack.Navigator screenOptions={{headerShown: false, animation}}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
          <Stack.Screen name="HistoryDetail" component={HistoryDetailScreen} />
          <Stack.Screen name="ManualVisit" component={ManualVisitScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="ClockConfirm"
            component={ClockConfirmScreen}
            options={{presentation: 'transparentModal', animation: 'fade'}}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </FormattersProvider>
  );
}
