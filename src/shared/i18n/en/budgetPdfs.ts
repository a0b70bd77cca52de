export const budgetPdfs = {};
