export { catalogueScreens } from './routes';
export const CatalogueScreen = () => null;
export const OperatorSuppliersScreen = () => null;
