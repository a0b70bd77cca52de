import { getErrorMessage } from '@/shared/infrastructure/api';
import { showToast } from './toast';

export function showErrorToast(error: unknown) {
  showToast(getErrorMessage(error), { isError: true });
}
