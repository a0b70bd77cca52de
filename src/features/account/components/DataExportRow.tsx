import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { api } from '@/shared/infrastructure/api';
import { useIsOnline } from '@/shared/infrastructure/query';
import { useFileSharing } from '@/shared/infrastructure/useFileSharing';
import { Row, useTheme } from '@/shared/ui';
import { showErrorToast } from '@/shared/ui/showErrorToast';

export function DataExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useFileSharing({
    contentType: 'application/zip',
    failureMessage: t('account.export.failed'),
    requestFile: () => api.post('/account/exports'),
    fetchFile: id =>
      api.get('/account/exports/{export_id}', { path: { export_id: id } }),
  });
  const idleCaption = isOnline
    ? t('account.export.caption')
    : t('common.needsConnection');

  function exportData() {
    mutate(undefined, { onError: showErrorToast });
  }

  return (
    <Row
      icon={Download}
      title={t('account.export.title')}
      caption={isPending ? t('account.export.preparing') : idleCaption}
      trailing={
        isPending ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.link}
          />
        ) : undefined
      }
      isDisabled={!isOnline}
      onPress={isPending ? undefined : exportData}
    />
  );
}
