import { useTranslation } from 'react-i18next';
import { Pill } from '@/shared/ui';

export function PublicationPill({ isPublished }: { isPublished: boolean }) {
  const { t } = useTranslation();
  return isPublished ? (
    <Pill tone="success" label={t('training.operator.published')} />
  ) : (
    <Pill label={t('training.operator.draft')} />
  );
}
