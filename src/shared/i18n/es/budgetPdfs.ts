import type { budgetPdfs as english } from '../en/budgetPdfs';

export const budgetPdfs: typeof english = {};
