import { z } from 'zod';
import { type FormMedia, useUploadMedia } from '@/features/media';
import { useZodForm } from '@/shared/forms';
import type { Company } from '../api';
import { createCompanySchema, toCompanyInput } from '../domain/companyDetails';
import { useSaveCompany } from './useCompany';

const profileSchema = createCompanySchema([]).extend({
  logo: z.custom<FormMedia>().nullable(),
});

export function useProfileForm(company: Company, onSaved: () => void) {
  const uploadMedia = useUploadMedia('logo');
  const saveCompany = useSaveCompany(company);
  return useZodForm(
    profileSchema,
    { ...toCompanyInput(company), logo: company.logo },
    async ({ logo, ...values }) => {
      const [storedLogo] = await uploadMedia(logo ? [logo] : []);
      await saveCompany({ ...values, logoId: storedLogo?.id ?? null });
      onSaved();
    },
  );
}
