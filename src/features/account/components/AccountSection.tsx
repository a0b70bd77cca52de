import Building2 from 'lucide-react-native/icons/building-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/shared/domain/phone';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import { Avatar, Notice, Row, RowGroup, SectionTitle } from '@/shared/ui';
import { EmailConfirmationSheet } from './EmailConfirmationSheet';
import { EmailSheet } from './EmailSheet';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSheet } from './ProfileSheet';

type SheetName = 'profile' | 'email' | 'confirmation' | 'password';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const roleLabel = t(`account.roles.${user.role}`);

  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={user.name} />}
          title={user.name}
          caption={
            user.phone ? `${roleLabel} · ${formatPhone(user.phone)}` : roleLabel
          }
          onPress={() => setOpenSheet('profile')}
        />
      </RowGroup>
      {!user.isEmailConfirmed && (
        <Notice
          tone="warning"
          icon={MailWarning}
          message={t('account.confirmation.notice')}
          onPress={() => setOpenSheet('confirmation')}
        />
      )}

      <SectionTitle title={t('account.sections.account')} />
      <RowGroup>
        {user.role === 'contractor' && (
          <Row
            icon={Building2}
            tone="success"
            title={t('account.company.title')}
            caption={t('account.company.caption')}
            onPress={() => navigation.navigate('CompanyProfile')}
          />
        )}
        <Row
          icon={Mail}
          tone={user.isEmailConfirmed ? 'info' : 'warning'}
          title={t(
            user.isEmailConfirmed
              ? 'account.email.title'
              : 'account.confirmation.unconfirmed',
          )}
          caption={user.email}
          onPress={() => setOpenSheet('email')}
        />
        <Row
          icon={KeyRound}
          tone="neutral"
          title={t('account.password.change')}
          onPress={() => setOpenSheet('password')}
        />
      </RowGroup>

      {openSheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {openSheet === 'email' && (
        <EmailSheet
          onChanged={() => setOpenSheet('confirmation')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'confirmation' && (
        <EmailConfirmationSheet
          onChangeEmail={() => setOpenSheet('email')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
