import { z } from 'zod';
import { formatPhone } from '@/shared/domain/phone';
import {
  allowEmpty,
  createRequiredTextSchema,
  createTextSchema,
  LONG_TEXT_MAX_LENGTH,
  percentageSchema,
  phoneSchema,
  SHORT_TEXT_MAX_LENGTH,
} from '@/shared/forms';
import { formatDecimalInput } from '@/shared/i18n/format';
import type { Company } from '../api';

/** A detail that a new company lacks and that another feature may need. */
export type CompanyDetail = 'taxId' | 'address' | 'phone' | 'iban' | 'terms';

export function listMissingDetails(
  company: Company,
  requiredFields: readonly CompanyDetail[],
): CompanyDetail[] {
  return requiredFields.filter(field => !company[field]);
}

/** Writes an IBAN in groups of four. */
export function formatIban(iban: string): string {
  return iban
    .replace(/\s/g, '')
    .toUpperCase()
    .replace(/.{4}(?=.)/g, '$& ');
}

/** The server verifies the check digits of the tax ID and the IBAN. */
export function createCompanySchema(requiredFields: readonly CompanyDetail[]) {
  const requireIfListed = (
    field: CompanyDetail,
    schema: z.ZodType<string, string>,
  ) => (requiredFields.includes(field) ? schema : allowEmpty(schema));
  const createTermsSchema = requiredFields.includes('terms')
    ? createRequiredTextSchema
    : createTextSchema;

  return z.object({
    name: createRequiredTextSchema(),
    taxId: requireIfListed('taxId', createRequiredTextSchema(24)),
    address: requireIfListed(
      'address',
      createRequiredTextSchema(SHORT_TEXT_MAX_LENGTH),
    ),
    phone: requireIfListed('phone', phoneSchema),
    iban: requireIfListed('iban', createRequiredTextSchema(48)),
    terms: createTermsSchema(LONG_TEXT_MAX_LENGTH),
    defaultVatPct: percentageSchema,
    timeZone: z.string(),
  });
}

export type CompanyInput = z.input<ReturnType<typeof createCompanySchema>>;

export function toCompanyInput(company: Company): CompanyInput {
  return {
    name: company.name,
    taxId: company.taxId ?? '',
    address: company.address ?? '',
    phone: formatPhone(company.phone ?? ''),
    iban: formatIban(company.iban ?? ''),
    terms: company.terms,
    defaultVatPct: formatDecimalInput(String(Number(company.defaultVatPct))),
    timeZone: company.timeZone,
  };
}
