import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import FileUp from 'lucide-react-native/icons/file-up';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SettingsScreen } from '@/features/account';
import { CatalogueScreen, OperatorSuppliersScreen } from '@/features/catalogue';
import { CatalogueImportsScreen } from '@/features/catalogueImports';
import { ClientsScreen } from '@/features/clients';
import { DashboardScreen } from '@/features/dashboard';
import { MoreScreen } from '@/features/more';
import {
  ActivityScreen,
  useUnreadNotificationCount,
} from '@/features/notifications';
import { MyProjectsScreen } from '@/features/portal';
import { ProjectsScreen } from '@/features/projects';
import { OperatorTrainingScreen } from '@/features/training';
import type { en } from '@/shared/i18n/en';
import { type User, useCurrentUser } from '@/shared/infrastructure/session';
import type { TabName } from '@/shared/navigation';
import { CountBadge, Icon, type IconComponent, useTheme } from '@/shared/ui';

const TAB_BAR_HEIGHT = 58;

type TabDefinition = {
  labelKey: keyof typeof en.common.tabs;
  icon: IconComponent;
  screen: ComponentType;
  Badge?: ComponentType;
};

function ActivityBadge() {
  const count = useUnreadNotificationCount();
  return <CountBadge count={count} className="absolute -top-1 left-3" />;
}

const TABS: Record<TabName, TabDefinition> = {
  DashboardTab: { labelKey: 'dashboard', icon: House, screen: DashboardScreen },
  ProjectsTab: { labelKey: 'projects', icon: HardHat, screen: ProjectsScreen },
  CatalogueTab: { labelKey: 'catalogue', icon: Store, screen: CatalogueScreen },
  ClientsTab: { labelKey: 'clients', icon: Users, screen: ClientsScreen },
  MoreTab: { labelKey: 'more', icon: Menu, screen: MoreScreen },
  MyProjectsTab: {
    labelKey: 'myProjects',
    icon: House,
    screen: MyProjectsScreen,
  },
  ActivityTab: {
    labelKey: 'activity',
    icon: Bell,
    screen: ActivityScreen,
    Badge: ActivityBadge,
  },
  ImportsTab: {
    labelKey: 'imports',
    icon: FileUp,
    screen: CatalogueImportsScreen,
  },
  SuppliersTab: {
    labelKey: 'suppliers',
    icon: Truck,
    screen: OperatorSuppliersScreen,
  },
  CoursesTab: {
    labelKey: 'training',
    icon: GraduationCap,
    screen: OperatorTrainingScreen,
  },
  SettingsTab: { labelKey: 'settings', icon: Settings, screen: SettingsScreen },
};

const ROLE_TABS: Record<User['role'], TabName[]> = {
  contractor: [
    'DashboardTab',
    'ProjectsTab',
    'CatalogueTab',
    'ClientsTab',
    'MoreTab',
  ],
  client: ['MyProjectsTab', 'ActivityTab', 'SettingsTab'],
  operator: ['ImportsTab', 'SuppliersTab', 'CoursesTab', 'SettingsTab'],
};

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function HomeTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { role } = useCurrentUser();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors['muted-foreground'],
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: 'Inter-Medium',
          fontSize: 11,
          lineHeight: 15,
          fontWeight: 'normal',
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {ROLE_TABS[role].map(name => {
        const { labelKey, icon, screen, Badge } = TABS[name];
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={screen}
            options={{
              title: t(`common.tabs.${labelKey}`),
              tabBarIcon: ({ focused }) => (
                <View>
                  <Icon
                    icon={icon}
                    size={23}
                    color={focused ? 'link' : 'muted-foreground'}
                  />
                  {Badge && <Badge />}
                </View>
              ),
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}
