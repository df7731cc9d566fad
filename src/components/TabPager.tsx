import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';

import type { TabsProps } from './ChipTabs';

interface TabPagerProps<Value> extends Omit<TabsProps<Value>, 'label'> {
  renderPage: (value: Value) => ReactNode;
}

/** Pages to swipe between. A page mounts on its first visit and then keeps its state. */
export function TabPager<Value extends string>({
  options,
  value,
  onChange,
  renderPage,
}: TabPagerProps<Value>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const routes = options.map((option) => ({ key: option.value }));

  function renderScene({ route }: { route: { key: Value } }): ReactNode {
    // TabView hides the other pages from screen readers; `inert` takes them out of the tab order.
    const focusProps = { inert: route.key !== value };
    return (
      <View className="flex-1" {...focusProps}>
        {renderPage(route.key)}
      </View>
    );
  }

  return (
    <TabView
      lazy
      animationEnabled={!isMotionReduced}
      navigationState={{ routes, index: routes.findIndex(({ key }) => key === value) }}
      onIndexChange={(index) => onChange(routes[index]?.key ?? value)}
      renderTabBar={() => null}
      renderScene={renderScene}
    />
  );
}
