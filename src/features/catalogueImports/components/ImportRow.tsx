import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDecimal, formatTime } from '@/shared/i18n/format';
import { Pill, Row, type Tone } from '@/shared/ui';
import type { CatalogueImport } from '../api';

const STATE_TONES: Record<CatalogueImport['state'], Tone> = {
  uploading: 'neutral',
  analyzing: 'info',
  needs_input: 'warning',
  ready: 'warning',
  applying: 'info',
  applied: 'success',
  failed: 'destructive',
};

type Props = { job: CatalogueImport; onPress: () => void };

export function ImportRow({ job, onPress }: Props) {
  const { t } = useTranslation();
  const { summary, state } = job;
  const timestamp = job.appliedAt ?? job.createdAt;
  const captionLines = [`${formatDate(timestamp)}, ${formatTime(timestamp)}`];
  if (summary && state === 'applied') {
    captionLines.push(
      t('catalogueImports.outcome', {
        added: formatDecimal(summary.addedCount),
        changed: formatDecimal(summary.changedCount),
      }),
    );
  }
  return (
    <Row
      icon={FileSpreadsheet}
      tone={STATE_TONES[state]}
      title={job.fileName}
      caption={captionLines.join('\n')}
      trailing={
        <Pill
          tone={STATE_TONES[state]}
          label={t(`catalogueImports.states.${state}`)}
        />
      }
      onPress={onPress}
    />
  );
}
