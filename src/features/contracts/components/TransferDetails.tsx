import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatIban } from '@/features/companies';
import { formatDecimalInput, formatMoney } from '@/shared/i18n/format';
import { IconButton, Notice, Text, useCopyText } from '@/shared/ui';
import type { Contract, Milestone } from '../api';

type Props = { contract: Contract; milestone: Milestone };

export function TransferDetails({
  contract: { iban, companyName },
  milestone,
}: Props) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  if (!iban) {
    return (
      <Notice
        message={t('contracts.transfer.missingIban', { company: companyName })}
      />
    );
  }
  const details = [
    { name: 'payee', value: companyName },
    { name: 'iban', value: iban, text: formatIban(iban) },
    {
      name: 'amount',
      value: formatDecimalInput(milestone.balance),
      text: formatMoney(milestone.balance),
    },
    { name: 'reference', value: milestone.transferReference },
  ] as const;

  return (
    <View className="gap-1 rounded-xl bg-muted py-3 pl-3">
      <Text variant="overline">{t('contracts.transfer.title')}</Text>
      {details.map(detail => (
        <View key={detail.name} className="flex-row items-center">
          <View className="flex-1">
            <Text variant="caption">
              {t(`contracts.transfer.${detail.name}`)}
            </Text>
            <Text weight="semibold">
              {'text' in detail ? detail.text : detail.value}
            </Text>
          </View>
          <IconButton
            icon={Copy}
            variant="subtle"
            label={t(`contracts.transfer.copy.${detail.name}`)}
            onPress={() => copyText(detail.value)}
          />
        </View>
      ))}
    </View>
  );
}
