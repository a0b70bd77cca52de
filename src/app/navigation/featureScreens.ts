import { accountScreens } from '@/features/account';
import { authScreens } from '@/features/auth';
import { budgetsScreens } from '@/features/budgets';
import { catalogueScreens } from '@/features/catalogue';
import { catalogueImportsScreens } from '@/features/catalogueImports';
import { companiesScreens } from '@/features/companies';
import { contractsScreens } from '@/features/contracts';
import { dashboardScreens } from '@/features/dashboard';
import { estimatesScreens } from '@/features/estimates';
import { moneyEntriesScreens } from '@/features/moneyEntries';
import { notificationsScreens } from '@/features/notifications';
import { offlineScreens } from '@/features/offline';
import { projectDetailScreens } from '@/features/projectDetail';
import { projectsScreens } from '@/features/projects';
import { purchasesScreens } from '@/features/purchases';
import { reportsScreens } from '@/features/reports';
import { trainingScreens } from '@/features/training';
import type { ScreenDefinition } from '@/shared/navigation';

export const FEATURE_SCREENS: ScreenDefinition[] = [
  ...accountScreens,
  ...authScreens,
  ...budgetsScreens,
  ...catalogueScreens,
  ...catalogueImportsScreens,
  ...companiesScreens,
  ...contractsScreens,
  ...dashboardScreens,
  ...estimatesScreens,
  ...moneyEntriesScreens,
  ...notificationsScreens,
  ...offlineScreens,
  ...projectDetailScreens,
  ...projectsScreens,
  ...purchasesScreens,
  ...reportsScreens,
  ...trainingScreens,
];
