import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Form, FormPhoneField, FormTextField } from '@/shared/forms';
import type { TextFieldProps } from '@/shared/ui';
import {
  type CompanyDetail,
  type CompanyInput,
  formatIban,
} from '../domain/companyDetails';
import { StandardTermsButton } from './StandardTermsButton';

/** Longer terms scroll inside the field, so that the cursor stays above the keyboard. */
const TERMS_MAX_HEIGHT = 200;

const CODE_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

const INPUT_PROPS = {
  taxId: CODE_INPUT,
  address: { autoComplete: 'street-address', autoCapitalize: 'words' },
  phone: {},
  iban: { ...CODE_INPUT, normalizeText: formatIban },
  terms: { multiline: true, style: { maxHeight: TERMS_MAX_HEIGHT } },
} as const;

type Props<Input extends CompanyInput, Output> = {
  form: Form<Input, Output>;
  name: CompanyDetail & Path<Input>;
  nextField?: Path<Input>;
} & Pick<TextFieldProps, 'className'>;

export function CompanyDetailField<Input extends CompanyInput, Output>(
  props: Props<Input, Output>,
) {
  const { t } = useTranslation();
  const detail: CompanyDetail = props.name;
  const FormField = detail === 'phone' ? FormPhoneField : FormTextField;
  return (
    <>
      <FormField
        label={t(`companies.details.${detail}.label`)}
        placeholder={t(`companies.details.${detail}.placeholder`)}
        {...INPUT_PROPS[detail]}
        {...props}
      />
      {detail === 'terms' && <StandardTermsButton form={props.form} />}
    </>
  );
}
