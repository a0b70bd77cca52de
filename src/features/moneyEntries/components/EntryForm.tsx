import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useContract } from '@/features/contracts';
import { UploadStatus } from '@/features/media';
import { FormDecimalField, FormScreen } from '@/shared/forms';
import { formatDecimalInput } from '@/shared/i18n/format';
import { usePendingWrite } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { EmptyState, IconButton, Notice } from '@/shared/ui';
import { type EntryFormOptions, useEntryForm } from '../hooks/useEntryForm';
import { CategoryField } from './CategoryField';
import { EntryDetailFields } from './EntryDetailFields';
import { ProjectField } from './ProjectField';
import { VatField } from './VatField';

// `Input` takes styles, not classes.
const styles = StyleSheet.create({
  amount: { fontFamily: 'Inter-Bold', fontSize: 28 },
});

export function EntryForm(options: EntryFormOptions) {
  const { kind, projects, entry } = options;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { controller, vatPcts, selectCategory, confirmDeletion } =
    useEntryForm(options);
  const { form } = controller;
  const [projectId, category] = useWatch({
    control: form.control,
    name: ['projectId', 'category'],
  });
  const pendingWrite = usePendingWrite(entry?.id ?? '');
  const refusal = pendingWrite?.refusal;
  const hasContract = !!useContract(projectId).data;

  // A payment that the server stored before the contract existed stays editable.
  const needsMilestone =
    category === 'client_payment' &&
    (refusal?.code === 'payment_needs_milestone' ||
      (hasContract && entry?.category !== category));

  async function openRecordPayment() {
    // A refused entry stays open underneath, to be discarded afterwards.
    const openScreen = entry ? navigation.push : navigation.replace;
    openScreen('RecordPayment', { projectId });
  }

  const categoryField = (
    <CategoryField kind={kind} value={category} onChange={selectCategory} />
  );

  return (
    <FormScreen
      controller={
        needsMilestone
          ? { ...controller, submit: openRecordPayment }
          : controller
      }
      title={t(`moneyEntries.${entry ? 'edit' : 'add'}.${kind}`)}
      subtitle={projects.find(({ id }) => id === options.projectId)?.name}
      submitLabel={t(
        needsMilestone ? 'moneyEntries.form.recordPayment' : 'common.save',
      )}
      action={
        entry && (
          <IconButton
            icon={Trash}
            label={t('moneyEntries.delete')}
            onPress={() => confirmDeletion(entry)}
          />
        )
      }
    >
      {refusal && <Notice tone="destructive" message={refusal.message} />}
      {pendingWrite && <UploadStatus write={pendingWrite} />}
      {kind === 'income' && categoryField}
      {needsMilestone && !refusal ? (
        <EmptyState
          icon={Flag}
          title={t('moneyEntries.form.underContract.title')}
          message={t('moneyEntries.form.underContract.message')}
        />
      ) : (
        <>
          <FormDecimalField
            form={form}
            name="amount"
            label={t('moneyEntries.form.amount')}
            placeholder={formatDecimalInput('0.00')}
            suffix="€"
            style={styles.amount}
            autoFocus={!entry}
          />
          {!options.projectId && <ProjectField form={form} />}
          {kind === 'expense' && categoryField}
          <VatField form={form} vatPcts={vatPcts} />
          <EntryDetailFields form={form} kind={kind} />
        </>
      )}
    </FormScreen>
  );
}
