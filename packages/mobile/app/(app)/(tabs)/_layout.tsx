import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '@/components/common/TabBar';
import { TabScene } from '@/components/common/TabScene';

export default function TabsLayout() {
    return (
        <Tabs
            backBehavior="history"
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <TabScene>{children}</TabScene>}
            tabBar={(props) => <TabBar {...props} />}
        >
            {TABS.map(({ name, label }) => (
                <Tabs.Screen key={name} name={name} options={{ title: label }} />
            ))}
        </Tabs>
    );
}
