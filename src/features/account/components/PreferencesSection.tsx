import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import { Row, RowGroup, SectionTitle } from '@/shared/ui';
import { PreferenceRow } from './PreferenceRow';

export function PreferencesSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { role } = useCurrentUser();
  const systemOption = {
    value: 'system',
    label: t('account.preferences.system'),
  } as const;

  return (
    <>
      <SectionTitle title={t('account.sections.preferences')} />
      <RowGroup>
        {role !== 'operator' && (
          <Row
            icon={Bell}
            tone="warning"
            title={t('account.notifications.title')}
            caption={t('account.notifications.caption')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        <PreferenceRow
          name="language"
          icon={Languages}
          title={t('account.preferences.language')}
          options={[
            systemOption,
            { value: 'en', label: 'English' },
            { value: 'es', label: 'Español' },
          ]}
        />
        <PreferenceRow
          name="theme"
          icon={SunMoon}
          tone="neutral"
          title={t('account.preferences.theme')}
          options={[
            systemOption,
            { value: 'light', label: t('account.preferences.light') },
            { value: 'dark', label: t('account.preferences.dark') },
          ]}
        />
      </RowGroup>
    </>
  );
}
