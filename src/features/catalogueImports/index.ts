export { catalogueImportsScreens } from './routes';
export const CatalogueImportsScreen = () => null;
