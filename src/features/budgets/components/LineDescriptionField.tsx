import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Form, FormTextField } from '@/shared/forms';
import {
  formatDecimalInput,
  formatMoney,
  formatUnit,
} from '@/shared/i18n/format';
import { Row, RowGroup, Text } from '@/shared/ui';
import type { LineFormInput, LineFormOutput } from '../domain/lineForm';
import type { LineSuggestion } from '../domain/types';
import { useLineSuggestions } from '../hooks/useLineSuggestions';

const SINGLE_LINE_MAX_LENGTH = 40;

type Props = {
  form: Form<LineFormInput, LineFormOutput>;
  hasSuggestions: boolean;
};

/** While the user types, offers their earlier lines at the last price. */
export function LineDescriptionField({ form, hasSuggestions }: Props) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const suggestions = useLineSuggestions(hasSuggestions ? searchText : '');

  const initialText = form.formState.defaultValues?.description ?? '';

  function applySuggestion({
    description,
    unit,
    unitPrice,
    unitCost,
  }: LineSuggestion) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('description', description, options);
    form.setValue('unit', unit, options);
    form.setValue('unitPrice', formatDecimalInput(unitPrice), options);
    form.setValue('unitCost', formatDecimalInput(unitCost ?? ''), options);
    setSearchText('');
    form.setFocus('qty');
  }

  return (
    <>
      <FormTextField
        form={form}
        name="description"
        nextField="qty"
        multiline={initialText.length > SINGLE_LINE_MAX_LENGTH}
        label={t('budgets.line.description')}
        placeholder={t('budgets.line.descriptionPlaceholder')}
        autoCapitalize="sentences"
        onChange={event => setSearchText(event.nativeEvent.text)}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map(suggestion => (
            <Row
              key={suggestion.description}
              title={suggestion.description}
              trailing={
                <Text variant="caption">
                  {`${formatMoney(suggestion.unitPrice)}/${formatUnit(suggestion.unit)}`}
                </Text>
              }
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
