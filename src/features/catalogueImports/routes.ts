import type { ScreenDefinition } from '@/shared/navigation';
import { ImportIssuesScreen } from './screens/ImportIssuesScreen';
import { ImportScreen } from './screens/ImportScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    CatalogueImport: { importId: string };
    CatalogueImportIssues: { importId: string; isHeading: boolean };
  }
}

export const catalogueImportsScreens: ScreenDefinition[] = [
  { name: 'CatalogueImport', component: ImportScreen, audiences: ['operator'] },
  {
    name: 'CatalogueImportIssues',
    component: ImportIssuesScreen,
    audiences: ['operator'],
  },
];
