import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { formatIban } from '@/features/companies';
import { FormScreen, FormTextField, useZodForm } from '@/shared/forms';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import { Notice, Row, RowGroup, Text } from '@/shared/ui';
import { type Contract, createMandate } from '../api';
import { mandateSchema } from '../domain/formSchemas';
import { useContractSubmit } from '../hooks/useContractMutation';
import { AuthorisedAmounts } from './AuthorisedAmounts';

export function MandateForm({ contract }: { contract: Contract }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const create = useContractSubmit(
    (values: z.output<typeof mandateSchema>) =>
      createMandate(contract.projectId, values),
    t('contracts.mandate.sent'),
  );
  const controller = useZodForm(
    mandateSchema,
    { holderName: useCurrentUser().name, iban: '' },
    async values => {
      await create(values);
      navigation.goBack();
    },
  );

  return (
    <FormScreen
      controller={controller}
      title={t('contracts.mandate.setUp')}
      subtitle={contract.companyName}
      submitLabel={t('contracts.mandate.authorise')}
      needsConnection
    >
      {contract.mandateStatus === 'failed' && (
        <Notice
          tone="destructive"
          message={t('contracts.mandate.refused', {
            digits: contract.mandateLastDigits,
          })}
        />
      )}
      <RowGroup>
        <Row
          icon={ShieldCheck}
          tone="success"
          title={t('contracts.mandate.assuranceTitle')}
          caption={t('contracts.mandate.assuranceMessage')}
        />
      </RowGroup>
      <FormTextField
        form={controller.form}
        name="holderName"
        nextField="iban"
        label={t('contracts.mandate.holderName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        form={controller.form}
        name="iban"
        label={t('contracts.transfer.iban')}
        placeholder="ES00 0000 0000 0000 0000 0000"
        autoCapitalize="characters"
        autoCorrect={false}
        normalizeText={formatIban}
      />
      <AuthorisedAmounts contract={contract} />
      <Text variant="caption">
        {t('contracts.mandate.consent', { company: contract.companyName })}
      </Text>
    </FormScreen>
  );
}
