import Building2 from 'lucide-react-native/icons/building-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import {
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  TabHeader,
} from '@/shared/ui';

const SECTIONS = [
  {
    key: 'tools',
    links: [
      { key: 'estimates', route: 'Estimates', icon: Ruler, tone: 'info' },
      {
        key: 'training',
        route: 'Training',
        icon: GraduationCap,
        tone: 'warning',
      },
    ],
  },
  {
    key: 'business',
    links: [
      {
        key: 'company',
        route: 'CompanyProfile',
        icon: Building2,
        tone: 'success',
      },
      { key: 'settings', route: 'Settings', icon: Settings, tone: 'neutral' },
    ],
  },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.more')} subtitle={user.name} />}
    >
      <ScrollContent>
        {SECTIONS.flatMap(section => [
          <SectionTitle
            key={`${section.key}Title`}
            title={t(`more.${section.key}`)}
          />,
          <RowGroup key={section.key}>
            {section.links.map(({ key, route, icon, tone }) => (
              <Row
                key={key}
                icon={icon}
                tone={tone}
                title={t(`more.${key}.title`)}
                caption={t(`more.${key}.caption`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowGroup>,
        ])}
      </ScrollContent>
    </Screen>
  );
}
