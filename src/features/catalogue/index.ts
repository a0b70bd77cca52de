export type { Product } from './api';
export { ProductImage } from './components/ProductImage';
export { ProductPicker } from './components/ProductPicker';
export { ProductRow } from './components/ProductRow';
export { useProduct, useProducts } from './hooks/useProducts';
export { useAllSuppliers } from './hooks/useSuppliers';
export { catalogueScreens } from './routes';
export { CatalogueScreen } from './screens/CatalogueScreen';
export { OperatorSuppliersScreen } from './screens/OperatorSuppliersScreen';
