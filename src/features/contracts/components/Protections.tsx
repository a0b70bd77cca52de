import HandCoins from 'lucide-react-native/icons/hand-coins';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, Text } from '@/shared/ui';

const PROTECTIONS = [
  { name: 'approval', icon: ShieldCheck },
  { name: 'collection', icon: HandCoins },
  { name: 'changes', icon: ScrollText },
] as const;

/** What the contract gives each party, in the same words for both. */
export function Protections() {
  const { t } = useTranslation();
  return (
    <Card>
      {PROTECTIONS.map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3">
          <IconTile icon={icon} tone="success" />
          <View className="flex-1">
            <Text variant="label">
              {t(`contracts.protections.${name}.title`)}
            </Text>
            <Text variant="caption">
              {t(`contracts.protections.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="caption" className="border-t border-border pt-3">
        {t('contracts.protections.limits')}
      </Text>
    </Card>
  );
}
