import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useColors, useIsWide } from '@/ui';
import { Navigation } from './navigation';

export default function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  const backgroundColor = useColors().ground;
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
      tabBar={() => !isWide && <Navigation />}
    >
      {['index', 'health', 'records', 'campus', 'simulator'].map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
