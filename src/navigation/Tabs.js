import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

/** @param {{tabs: {name: string, titleKey: string, icon: string, component: Function}[]}} props */
export function Tabs({ tabs }) {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, titleKey, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
