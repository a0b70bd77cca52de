import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { formatPhone } from '@/shared/domain/phone';
import { Row, RowGroup } from '@/shared/ui';

type Props = { phone: string | null; email: string | null };

/** Rows that start a call or an e-mail. */
export function ContactCard({ phone, email }: Props) {
  const { t } = useTranslation();
  const { mutate: openUrl } = useMutation({
    mutationFn: (url: string) => Linking.openURL(url),
  });
  return (
    <RowGroup>
      {!!phone && (
        <Row
          icon={Phone}
          tone="success"
          title={formatPhone(phone)}
          caption={t('clients.call')}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
      {!!email && (
        <Row
          icon={Mail}
          title={email}
          caption={t('clients.sendEmail')}
          onPress={() => openUrl(`mailto:${encodeURIComponent(email)}`)}
        />
      )}
    </RowGroup>
  );
}
