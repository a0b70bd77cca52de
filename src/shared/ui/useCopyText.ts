import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/shared/ports';
import { showToast } from './toast';

export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useDeviceServices();
  return (text: string) => {
    clipboard.copyText(text);
    showToast(t('common.copied'));
  };
}
