import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Schemas } from './infrastructure/api';

export type TabName =
  | 'DashboardTab'
  | 'ProjectsTab'
  | 'CatalogueTab'
  | 'ClientsTab'
  | 'MoreTab'
  | 'MyProjectsTab'
  | 'ActivityTab'
  | 'ImportsTab'
  | 'SuppliersTab'
  | 'CoursesTab'
  | 'SettingsTab';

/** Route names and their params. Each feature's `routes.ts` adds its own. */
export interface StackRoutes {
  Home: { screen: TabName } | undefined;
}

export type StackParamList = { [Name in keyof StackRoutes]: StackRoutes[Name] };

export type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

export type ScreenProps<Name extends keyof StackRoutes> = {
  route: { params: StackRoutes[Name] };
};

export type Audience = Schemas['Role'] | 'signedOut';

export type ScreenDefinition = {
  [Name in keyof StackRoutes]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    audiences: Audience[];
    /** Forms are modal; details push. */
    isModal?: boolean;
  };
}[keyof StackRoutes];

export const useStackNavigation = useNavigation<
  NativeStackNavigationProp<StackParamList>
>;
