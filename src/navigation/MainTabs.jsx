import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBarClearanceContext } from '../components/ui/Screen';
import { CycleScreen } from '../screens/cycle/CycleScreen';
import { EatScreen } from '../screens/eat/EatScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrainScreen } from '../screens/train/TrainScreen';
import { MainTabBar, TAB_BAR_CLEARANCE } from './MainTabBar';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  return (
    <TabBarClearanceContext value={TAB_BAR_CLEARANCE}>
      <Tabs.Navigator
        tabBar={(props) => <MainTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Cycle" component={CycleScreen} />
        <Tabs.Screen name="Train" component={TrainScreen} />
        <Tabs.Screen name="Eat" component={EatScreen} />
        <Tabs.Screen name="Journal" component={JournalScreen} />
      </Tabs.Navigator>
    </TabBarClearanceContext>
  );
}
