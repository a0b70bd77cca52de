import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '@/shared/infrastructure/api';
import { useFileSharing } from '@/shared/infrastructure/useFileSharing';

export function useSharePdf(budgetId: string) {
  const { t } = useTranslation();
  const path = { budget_id: budgetId };
  return useFileSharing({
    contentType: 'application/pdf',
    failureMessage: t('budgetPdfs.failed'),
    requestFile: (body: Schemas['BudgetPdfRequest']) =>
      api.post('/budgets/{budget_id}/pdfs', { path, body }),
    fetchFile: id =>
      api.get('/budgets/{budget_id}/pdfs/{pdf_id}', {
        path: { ...path, pdf_id: id },
      }),
  });
}
