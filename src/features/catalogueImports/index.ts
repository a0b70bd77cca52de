export { catalogueImportsScreens } from './routes';
export { CatalogueImportsScreen } from './screens/CatalogueImportsScreen';
