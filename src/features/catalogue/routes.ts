import type { ScreenDefinition } from '@/shared/navigation';
import { ProductScreen } from './screens/ProductScreen';
import { SupplierProductsScreen } from './screens/SupplierProductsScreen';
import { SuppliersScreen } from './screens/SuppliersScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Product: { productId: string };
    Suppliers: undefined;
    SupplierProducts: { id: string; name: string };
  }
}

export const catalogueScreens: ScreenDefinition[] = [
  { name: 'Product', component: ProductScreen, audiences: ['contractor'] },
  { name: 'Suppliers', component: SuppliersScreen, audiences: ['contractor'] },
  {
    name: 'SupplierProducts',
    component: SupplierProductsScreen,
    audiences: ['contractor'],
  },
];
