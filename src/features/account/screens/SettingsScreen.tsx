import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import Archive from 'lucide-react-native/icons/archive';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import {
  Button,
  Header,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  TabHeader,
} from '@/shared/ui';
import { AccountSection } from '../components/AccountSection';
import { DataExportRow } from '../components/DataExportRow';
import { PreferencesSection } from '../components/PreferencesSection';
import { useRetainedContracts } from '../hooks/useRetainedContracts';
import { useSignOut } from '../hooks/useSignOut';

/** A tab for clients and operators, and a pushed screen for contractors. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const signOut = useSignOut();
  const retainedCount = useRetainedContracts().data?.length ?? 0;
  const ScreenHeader =
    use(BottomTabBarHeightContext) === undefined ? Header : TabHeader;

  return (
    <Screen header={<ScreenHeader title={t('common.tabs.settings')} />}>
      <ScrollContent>
        <AccountSection />
        <PreferencesSection />
        <SectionTitle title={t('account.sections.data')} />
        <RowGroup>
          {retainedCount > 0 && (
            <Row
              icon={Archive}
              tone="warning"
              title={t('account.retained.title')}
              caption={t('account.retained.count', { count: retainedCount })}
              onPress={() => navigation.navigate('RetainedContracts')}
            />
          )}
          <DataExportRow />
          <Row
            icon={Trash2}
            tone="destructive"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <Button
          variant="secondary"
          icon={LogOut}
          label={t('account.signOut.action')}
          onPress={signOut}
          className="mt-2"
        />
      </ScrollContent>
    </Screen>
  );
}
