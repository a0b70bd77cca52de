import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  IconTile,
  Screen,
  ScrollContent,
  Text,
} from '@/shared/ui';
import { DeletionTermsRows } from '../components/DeletionTermsRows';

export function DeletionReceiptScreen({
  route,
}: ScreenProps<'DeletionReceipt'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { email, terms } = route.params;

  return (
    <Screen>
      <ScrollContent>
        <View className="grow justify-center gap-6 py-6">
          <View className="items-center gap-2">
            <IconTile icon={CircleCheck} tone="success" isLarge />
            <Text variant="title" role="heading" className="mt-3 text-center">
              {t('account.receipt.title')}
            </Text>
            <Text color="muted-foreground" className="text-center">
              {t('account.receipt.message', { email })}
            </Text>
          </View>
          <DeletionTermsRows terms={terms} />
        </View>
      </ScrollContent>
      <BottomBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </BottomBar>
    </Screen>
  );
}
