import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '@/shared/i18n';
import { getErrorMessage } from '@/shared/infrastructure/api';
import { usePendingWrite } from '@/shared/infrastructure/queue';
import {
  Button,
  ConnectionHint,
  IconTile,
  Notice,
  type Option,
  RowGroup,
  Sheet,
  SwitchRow,
} from '@/shared/ui';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { useSharePdf } from '../hooks/useSharePdf';

const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

type Props = { budgetId: string; onClose: () => void };

export function ExportPdfSheet({ budgetId, onClose }: Props) {
  const { t, i18n } = useTranslation();
  const [language, setLanguage] = useState(i18n.language as Language);
  const [hasLinePrices, setHasLinePrices] = useState(true);
  const hasUnsavedChanges = usePendingWrite(budgetId) !== undefined;
  const { mutate, isPending, error } = useSharePdf(budgetId);

  return (
    <Sheet
      title={t('budgetPdfs.title')}
      subtitle={t('budgetPdfs.subtitle')}
      leading={<IconTile icon={FileText} />}
      onClose={onClose}
    >
      <ChoiceField
        label={t('budgetPdfs.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <RowGroup>
        <SwitchRow
          title={t('budgetPdfs.linePrices')}
          caption={t(
            hasLinePrices
              ? 'budgetPdfs.pricesShown'
              : 'budgetPdfs.pricesHidden',
          )}
          value={hasLinePrices}
          onChange={setHasLinePrices}
        />
      </RowGroup>
      {hasUnsavedChanges && <Notice message={t('budgetPdfs.waitingForSave')} />}
      {error && <Notice tone="destructive" message={getErrorMessage(error)} />}
      <ConnectionHint />
      <Button
        label={t(isPending ? 'budgetPdfs.preparing' : 'budgetPdfs.share')}
        icon={Share}
        needsConnection
        isLoading={isPending}
        isDisabled={hasUnsavedChanges}
        onPress={() =>
          mutate({ language, hasLinePrices }, { onSuccess: onClose })
        }
      />
    </Sheet>
  );
}
