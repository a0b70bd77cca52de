import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FormError, FormPasswordField } from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';
import { useCurrentUser } from '@/shared/infrastructure/session';
import {
  BottomBar,
  Button,
  ConnectionHint,
  Header,
  Notice,
  QueryView,
  RowGroup,
  RowsSkeleton,
  Screen,
  ScrollContent,
  SectionTitle,
  Text,
} from '@/shared/ui';
import { DataExportRow } from '../components/DataExportRow';
import { DeletionTermsRows } from '../components/DeletionTermsRows';
import { useDeletionForm } from '../hooks/useDeletionForm';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { form, submit, isSubmitting } = useDeletionForm();
  const termsQuery = useQuery({
    queryKey: [...queryKeys.account.all, 'deletionTerms'],
    queryFn: () => api.get('/account/deletion-terms'),
    staleTime: 0,
  });

  return (
    <Screen header={<Header title={t('account.deletion.header')} />}>
      <ScrollContent>
        <Notice tone="destructive" message={t('account.deletion.warning')} />
        <Text>{t(`account.deletion.scope.${role}`)}</Text>
        <SectionTitle title={t('account.deletion.exportFirst')} />
        <RowGroup>
          <DataExportRow />
        </RowGroup>
        <QueryView
          isInline
          query={termsQuery}
          skeleton={<RowsSkeleton count={2} />}
        >
          {terms => <DeletionTermsRows terms={terms} />}
        </QueryView>
      </ScrollContent>
      <BottomBar>
        <FormPasswordField
          form={form}
          name="password"
          label={t('account.password.current')}
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
        <FormError form={form} />
        <ConnectionHint />
        <Button
          variant="destructive"
          label={t('account.deletion.title')}
          needsConnection
          isLoading={isSubmitting}
          onPress={submit}
        />
      </BottomBar>
    </Screen>
  );
}
