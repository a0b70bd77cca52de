export const catalogueImports = {};
