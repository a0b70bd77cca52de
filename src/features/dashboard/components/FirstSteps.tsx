import Building from 'lucide-react-native/icons/building';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import { EmptyState, Row, RowGroup } from '@/shared/ui';

/** What a company without projects sees below its totals. */
export function FirstSteps() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <EmptyState
        icon={HardHat}
        title={t('dashboard.welcome.title')}
        message={t('dashboard.welcome.message')}
        action={{
          label: t('dashboard.quickActions.project'),
          icon: Plus,
          onPress: () => navigation.navigate('ProjectForm'),
        }}
      />
      <RowGroup>
        <Row
          icon={Building}
          tone="success"
          title={t('dashboard.welcome.company')}
          caption={t('dashboard.welcome.companyHint')}
          onPress={() => navigation.navigate('CompanyProfile')}
        />
        <Row
          icon={Store}
          tone="warning"
          title={t('dashboard.welcome.catalogue')}
          caption={t('dashboard.welcome.catalogueHint')}
          onPress={() =>
            navigation.navigate('Home', { screen: 'CatalogueTab' })
          }
        />
      </RowGroup>
    </>
  );
}
