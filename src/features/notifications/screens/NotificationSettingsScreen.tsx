import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/shared/infrastructure/query';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import {
  ConnectionHint,
  Header,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  SwitchRow,
  Text,
} from '@/shared/ui';
import { CATEGORY_STYLES } from '../components/categoryStyles';
import {
  type Preference,
  useNotificationPreferences,
} from '../hooks/useNotificationPreferences';
import { usePermission } from '../hooks/usePermission';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { role, email, isEmailConfirmed } = useCurrentUser();
  const isOnline = useIsOnline();
  const permission = usePermission();
  const { query, changePreference } = useNotificationPreferences();

  function openAccountSettings() {
    if (role === 'client') {
      navigation.popTo('Home', { screen: 'SettingsTab' });
    } else {
      navigation.popTo('Settings');
    }
  }

  const renderPushSwitch = (preference: Preference) => (
    <SwitchRow
      key={preference.category}
      {...CATEGORY_STYLES[preference.category]}
      title={t(`notifications.categories.${preference.category}.title`)}
      caption={t(`notifications.categories.${preference.category}.caption`)}
      value={preference.isPushEnabled}
      isDisabled={!isOnline}
      onChange={isPushEnabled =>
        changePreference(preference, { isPushEnabled })
      }
    />
  );
  const renderEmailSwitch = (preference: Preference) => (
    <SwitchRow
      key={preference.category}
      {...CATEGORY_STYLES[preference.category]}
      title={t('notifications.settings.emailSwitch', {
        category: t(`notifications.categories.${preference.category}.title`),
      })}
      value={preference.isEmailEnabled}
      isDisabled={!isOnline}
      onChange={isEmailEnabled =>
        changePreference(preference, { isEmailEnabled })
      }
    />
  );

  return (
    <Screen header={<Header title={t('notifications.settings.title')} />}>
      <QueryView query={query}>
        {preferences => (
          <ScrollContent>
            <ConnectionHint />
            <SectionTitle title={t('notifications.settings.push')} />
            {permission.isBlocked && (
              <Notice
                tone="warning"
                icon={BellOff}
                message={t('notifications.settings.blocked')}
                onPress={permission.openSettings}
              />
            )}
            <RowGroup>{preferences.map(renderPushSwitch)}</RowGroup>
            <Text variant="caption">
              {t('notifications.settings.pushNote')}
            </Text>
            <SectionTitle title={t('notifications.settings.email')} />
            {!isEmailConfirmed && (
              <Notice
                tone="warning"
                message={t('notifications.settings.unconfirmed', { email })}
                onPress={openAccountSettings}
              />
            )}
            <RowGroup>
              {preferences.filter(item => item.canEmail).map(renderEmailSwitch)}
            </RowGroup>
            {isEmailConfirmed && (
              <Text variant="caption">
                {t('notifications.settings.emailNote', { email })}
              </Text>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
