import FileText from 'lucide-react-native/icons/file-text';
import { type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Form } from '@/shared/forms';
import { Button } from '@/shared/ui';
import type { CompanyInput } from '../domain/companyDetails';

const CLAUSES = ['scope', 'changes', 'payment', 'access', 'guarantee'] as const;

/** Fills the form's `terms` with editable standard ones. Renders nothing unless they are empty. */
export function StandardTermsButton<Input extends CompanyInput, Output>({
  form,
}: {
  form: Form<Input, Output>;
}) {
  const { t } = useTranslation();
  const { field } = useController({
    control: form.control,
    name: 'terms' as Path<Input>,
  });
  const standardTerms = CLAUSES.map(clause =>
    t(`companies.standardTerms.${clause}`),
  ).join('\n');

  return (
    String(field.value).trim() === '' && (
      <Button
        isCompact
        variant="secondary"
        icon={FileText}
        label={t('companies.standardTerms.use')}
        onPress={() => field.onChange(standardTerms)}
      />
    )
  );
}
