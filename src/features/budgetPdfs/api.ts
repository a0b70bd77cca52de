import { i18n } from '@/shared/i18n';
import { api, ApiError, type Schemas } from '@/shared/infrastructure/api';

const POLL_INTERVAL_MS = 500;
const RENDER_TIMEOUT_MS = 90_000;

export type PdfOptions = Schemas['BudgetPdfRequest'];

/** Requests a PDF and polls until it is ready. Resolves to null once `isCancelled()` is true. */
export async function fetchRenderedPdf(
  budgetId: string,
  options: PdfOptions,
  isCancelled: () => boolean,
): Promise<{ url: string; fileName: string } | null> {
  const deadline = Date.now() + RENDER_TIMEOUT_MS;
  const path = { budget_id: budgetId };
  let pdf = await api.post('/budgets/{budget_id}/pdfs', {
    path,
    body: options,
  });

  while (pdf.state === 'pending' && Date.now() < deadline) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    if (isCancelled()) {
      return null;
    }
    pdf = await api.get('/budgets/{budget_id}/pdfs/{pdf_id}', {
      path: { ...path, pdf_id: pdf.id },
    });
  }
  if (!pdf.url) {
    const isFailed = pdf.state === 'failed';
    throw new ApiError(null, {
      message: i18n.t(isFailed ? 'budgetPdfs.failed' : 'budgetPdfs.timedOut'),
    });
  }
  return { url: pdf.url, fileName: pdf.fileName };
}
