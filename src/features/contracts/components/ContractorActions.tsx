import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CompanyDetailsSheet } from '@/features/companies';
import { useStackNavigation } from '@/shared/navigation';
import { Button, ConnectionHint } from '@/shared/ui';
import { type Contract, type Milestone, requestMilestone } from '../api';
import { hasAction } from '../domain/milestones';
import { useContractMutation } from '../hooks/useContractMutation';

type Props = { contract: Contract; milestone: Milestone; isCompact?: boolean };

/** "Record payment" and "Request". Asks for a missing IBAN before the request. */
export function ContractorActions({ contract, milestone, isCompact }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isAskingIban, setIsAskingIban] = useState(false);
  const request = useContractMutation(
    () => requestMilestone(milestone.id),
    t('contracts.events.request'),
  );
  const canRequest = hasAction(milestone, 'request');
  const buttonProps = { isCompact, needsConnection: true, className: 'flex-1' };

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          {...buttonProps}
          variant={canRequest ? 'secondary' : 'primary'}
          label={t('contracts.payment.record')}
          onPress={() =>
            navigation.navigate('RecordPayment', {
              projectId: contract.projectId,
              milestoneId: milestone.id,
            })
          }
        />
        {canRequest && (
          <Button
            {...buttonProps}
            label={t(
              milestone.state === 'pending'
                ? 'contracts.request.send'
                : 'contracts.request.sendAgain',
            )}
            isLoading={request.isPending}
            onPress={() =>
              contract.iban ? request.mutate() : setIsAskingIban(true)
            }
          />
        )}
      </View>
      <ConnectionHint />
      {isAskingIban && (
        <CompanyDetailsSheet
          requiredFields={['iban']}
          onSaved={() => {
            setIsAskingIban(false);
            request.mutate();
          }}
          onClose={() => setIsAskingIban(false)}
        />
      )}
    </>
  );
}
