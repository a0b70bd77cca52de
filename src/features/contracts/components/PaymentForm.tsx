import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import { getToday } from '@/shared/domain/calendarDate';
import {
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormScreen,
  useZodForm,
} from '@/shared/forms';
import { formatDecimalInput, formatMoney } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { Field, Icon, Row, RowGroup } from '@/shared/ui';
import { type Milestone, recordPayment } from '../api';
import { PAYMENT_METHODS, paymentSchema } from '../domain/formSchemas';
import { useContractSubmit } from '../hooks/useContractMutation';

type Props = { milestones: Milestone[]; initialMilestone: Milestone };

export function PaymentForm({ milestones, initialMilestone }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  // One ID for every submit, so that a second one after a timeout records nothing more.
  const [paymentId] = useState(() => createUuid());
  const record = useContractSubmit(
    ({ milestoneId, ...payment }: z.output<typeof paymentSchema>) =>
      recordPayment(milestoneId, { id: paymentId, ...payment }),
    t('contracts.events.record_payment'),
  );
  const controller = useZodForm(
    paymentSchema,
    {
      milestoneId: initialMilestone.id,
      amount: formatDecimalInput(initialMilestone.balance),
      date: getToday(),
      method: 'transfer',
    },
    async values => {
      await record(values);
      navigation.goBack();
    },
  );
  const { form } = controller;
  const selectedId = useWatch({ control: form.control, name: 'milestoneId' });

  function selectMilestone({ id, balance }: Milestone) {
    form.setValue('milestoneId', id);
    if (!form.getFieldState('amount').isDirty) {
      form.resetField('amount', { defaultValue: formatDecimalInput(balance) });
    }
  }

  return (
    <FormScreen
      controller={controller}
      title={t('contracts.payment.record')}
      submitLabel={t('contracts.payment.save')}
      needsConnection
    >
      <Field label={t('contracts.milestone')}>
        <RowGroup>
          {milestones.map(milestone => {
            const isSelected = milestone.id === selectedId;
            return (
              <Pressable
                key={milestone.id}
                role="radio"
                aria-checked={isSelected}
                onPress={() => selectMilestone(milestone)}
                className="active:bg-muted"
              >
                <Row
                  title={milestone.title}
                  caption={t('contracts.amountLeft', {
                    amount: formatMoney(milestone.balance),
                  })}
                  trailing={
                    <Icon
                      icon={isSelected ? CircleCheck : Circle}
                      color={isSelected ? 'link' : 'muted-foreground'}
                      size={22}
                    />
                  }
                />
              </Pressable>
            );
          })}
        </RowGroup>
      </Field>
      <FormDecimalField
        form={form}
        name="amount"
        label={t('contracts.payment.amount')}
        hint={t('contracts.payment.amountHint')}
        suffix="€"
      />
      <FormDateField
        form={form}
        name="date"
        label={t('contracts.payment.date')}
        maximumDate={getToday()}
      />
      <FormChoiceField
        form={form}
        name="method"
        label={t('contracts.payment.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`contracts.payment.methods.${value}`),
        }))}
      />
    </FormScreen>
  );
}
