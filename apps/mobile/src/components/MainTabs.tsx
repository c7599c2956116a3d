import { Tabs } from 'expo-router/js-tabs';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout } from '@/theme/layout';
import { HasBarBelow } from './surface/pageInsets';
import { TabBar } from './TabBar';

const TABS = [
  { name: 'index', icon: LayoutDashboard },
  { name: 'jobs', icon: BriefcaseBusiness },
  { name: 'candidates', icon: UsersRound },
  { name: 'interviews', icon: CalendarDays },
  { name: 'me', icon: CircleUserRound },
] as const;

export function MainTabs({
  badges,
}: {
  badges?: Partial<Record<(typeof TABS)[number]['name'], number>>;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const tabs = TABS.map((tab) => ({ ...tab, label: t(`tabs.${tab.name}`), count: badges?.[tab.name] }));
  return (
    <HasBarBelow value={!isTablet}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={tabs}
            active={state.routes[state.index]?.name}
            onSelect={(name) =>
              navigation.navigate(name, state.routes.find((route) => route.name === name)?.params)
            }
          />
        )}
      >
        {tabs.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </HasBarBelow>
  );
}
