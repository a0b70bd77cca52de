import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { ConnectionHint, Row, RowGroup, Sheet, Text } from '@/shared/ui';
import { cancelMandate, type Contract } from '../api';
import { AuthorisedAmounts } from './AuthorisedAmounts';
import { MandatePill } from './StatusPills';
import { UndoButton } from './UndoButton';

type Props = { contract: Contract; onClose: () => void };

/** The client's pending or active mandate. */
export function MandateSheet({ contract, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('contracts.mandate.title')}
      subtitle={contract.companyName}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          icon={Landmark}
          title={t('contracts.mandate.account', {
            digits: contract.mandateLastDigits,
          })}
          trailing={<MandatePill status={contract.mandateStatus} />}
        />
      </RowGroup>
      <AuthorisedAmounts contract={contract} />
      <Text color="muted-foreground">
        {t('contracts.mandate.assuranceMessage')}
      </Text>
      <ConnectionHint />
      <UndoButton
        variant="destructive"
        label={t('contracts.mandate.cancel')}
        question={{
          title: t('contracts.mandate.cancelTitle'),
          message: t('contracts.mandate.cancelMessage'),
          confirmLabel: t('contracts.mandate.cancel'),
          cancelLabel: t('contracts.keep'),
        }}
        sendRequest={() => cancelMandate(contract.projectId)}
        successMessage={t('contracts.mandate.cancelled')}
        onDone={onClose}
      />
    </Sheet>
  );
}
