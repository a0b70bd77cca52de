import { useTranslation } from 'react-i18next';
import { ApplyEstimateSheet } from '@/features/estimates';
import { NameSheet } from '@/shared/forms/NameSheet';
import { appendLines } from '../domain/lineEdits';
import type { Budget } from '../domain/types';
import type { DraftEditorState } from '../hooks/useDraftEditor';
import { LineSheet } from './LineSheet';
import { MarkupSheet } from './MarkupSheet';
import { MovedPricesSheet } from './MovedPricesSheet';
import { SendSheet } from './SendSheet';
import { VatSheet } from './VatSheet';

type Props = { budget: Budget; editor: DraftEditorState; onSent: () => void };

/** Whichever of the editor's sheets is open. */
export function EditorSheets({ budget, editor, onSent }: Props) {
  const { t } = useTranslation();
  const { sheet, writer } = editor;
  const onClose = () => editor.setSheet(null);

  switch (sheet?.name) {
    case 'line':
      return (
        <LineSheet
          key={sheet.line.id}
          {...{ budget, onClose }}
          line={sheet.line}
          onSave={editor.saveLine}
          onDelete={editor.deleteLine}
        />
      );
    case 'chapter':
      return (
        <NameSheet
          title={t('budgets.chapter.title')}
          label={t('budgets.chapter.name')}
          initialName={sheet.chapter ?? ''}
          submitLabel={t('common.save')}
          onSubmit={name => editor.renameChapter(sheet.chapter, name)}
          onClose={onClose}
        />
      );
    case 'title':
      return (
        <NameSheet
          title={t('budgets.subject.question')}
          label={t('budgets.subject.label')}
          initialName={budget.title}
          submitLabel={t('common.save')}
          onSubmit={writer.saveTitle}
          onClose={onClose}
        />
      );
    case 'estimate':
      return (
        <ApplyEstimateSheet
          vatPct={editor.lineDefaults.vatPct}
          onApply={newLines =>
            writer
              .saveLines(lines => appendLines(lines, newLines))
              .then(onClose)
          }
          onClose={onClose}
        />
      );
    case 'markup':
      return <MarkupSheet {...{ budget, writer, onClose }} />;
    case 'vat':
      return <VatSheet {...{ budget, writer, onClose }} />;
    case 'movedPrices':
      return <MovedPricesSheet {...{ budget, writer, onClose }} />;
    case 'send':
      return <SendSheet {...{ budget, onSent, onClose }} />;
    case undefined:
      return null;
  }
}
