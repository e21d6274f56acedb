import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { getFeatureParts } from './features';
import { renderScreenLayout } from './screenLayout';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout} tabBar={renderTabBar}>
      {getFeatureParts('tab').map(({ name, component, Badge }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ Badge }} />
      ))}
    </Tab.Navigator>
  );
}
