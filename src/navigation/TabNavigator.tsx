import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecords} from '../hooks/useSession';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {HoursScreen} from '../screens/hours/HoursScreen';
import {ScheduleScreen} from '../screens/schedule/ScheduleScreen';
import {DailySignoffScreen} from '../screens/signoff/DailySignoffScreen';
import {FloatingTabBar} from './FloatingTabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const isLiveIn = useRecords(records => records.caregiver.isLiveIn);
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false, freezeOnBlur: true}}>
      <Tab.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={{title: t('tabs.schedule')}}
      />
      <Tab.Screen name="History" component={HistoryScreen} options={{title: t('tabs.history')}} />
      <Tab.Screen name="Hours" component={HoursScreen} options={{title: t('tabs.hours')}} />
      {isLiveIn && (
        <Tab.Screen
          name="DailySignoff"
          component={DailySignoffScreen}
          options={{title: t('tabs.signoff')}}
        />
      )}
    </Tab.Navigator>
  );
}
