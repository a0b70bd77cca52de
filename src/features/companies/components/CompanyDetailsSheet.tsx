import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, useZodForm } from '@/shared/forms';
import { QueryView, Sheet } from '@/shared/ui';
import type { Company } from '../api';
import {
  type CompanyDetail,
  createCompanySchema,
  listMissingDetails,
  toCompanyInput,
} from '../domain/companyDetails';
import { useCompany, useSaveCompany } from '../hooks/useCompany';
import { CompanyDetailField } from './CompanyDetailField';

type Props = {
  requiredFields: readonly CompanyDetail[];
  onSaved: () => void;
  onClose: () => void;
};

function MissingDetailsForm({
  company,
  requiredFields,
  onSaved,
  onClose,
}: Props & { company: Company }) {
  const { t } = useTranslation();
  const saveCompany = useSaveCompany(company);
  const [missingFields] = useState(() =>
    listMissingDetails(company, requiredFields),
  );
  const controller = useZodForm(
    createCompanySchema(requiredFields),
    toCompanyInput(company),
    async values => {
      await saveCompany(values);
      onSaved();
    },
  );

  return (
    <FormSheet
      controller={controller}
      title={t('companies.missing.title')}
      subtitle={t('companies.missing.subtitle')}
      submitLabel={t('companies.missing.save')}
      needsConnection
      onClose={onClose}
    >
      {missingFields.map((name, index) => (
        <CompanyDetailField
          key={name}
          form={controller.form}
          name={name}
          nextField={missingFields[index + 1]}
        />
      ))}
    </FormSheet>
  );
}

/** Asks for those of `requiredFields` that the company profile lacks. */
export function CompanyDetailsSheet(props: Props) {
  const { t } = useTranslation();
  const query = useCompany();
  return query.data ? (
    <MissingDetailsForm company={query.data} {...props} />
  ) : (
    <Sheet title={t('companies.missing.title')} onClose={props.onClose}>
      <QueryView query={query} isInline>
        {() => null}
      </QueryView>
    </Sheet>
  );
}
