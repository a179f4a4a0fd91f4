import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/design-system/tab-bar';
import { useFormatter } from '@/features/common/use-formatter';

/** `id` names both the icon and the label. */
const TABS = [
  { routeName: 'index', id: 'home' },
  { routeName: 'meter', id: 'meter' },
  { routeName: 'knowledge', id: 'knowledge' },
  { routeName: 'settings', id: 'settings' },
] as const;

function NavigatorTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useFormatter();
  const items = TABS.map(({ routeName, id }) => {
    const route = state.routes.find(({ name }) => name === routeName);
    const isActive = route === state.routes[state.index];
    return {
      key: id,
      label: t(`tabs.${id}`),
      icon: id,
      isActive,
      onPress: () => {
        // useScrollToTop listens for this event.
        navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
        if (!isActive) navigation.navigate(routeName);
      },
    };
  });
  return <TabBar items={items} />;
}

export function TabNavigator() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <NavigatorTabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
