import type { catalogueImports as english } from '../en/catalogueImports';

export const catalogueImports: typeof english = {};
