import Camera from 'lucide-react-native/icons/camera';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStackNavigation } from '@/shared/navigation';
import { ActionSheet, Icon } from '@/shared/ui';

/** The height that the floating button covers at the end of the content. */
export const QUICK_ACTIONS_HEIGHT = 64;

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const describeAction = (name: 'expense' | 'report' | 'project') => ({
    title: t(`dashboard.quickActions.${name}`),
    caption: t(`dashboard.quickActions.${name}Hint`),
  });

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('dashboard.quickActions.title')}
        onPress={() => setIsOpen(true)}
        className="absolute bottom-4 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary shadow-lg shadow-primary/40 active:opacity-80"
      >
        <Icon icon={Plus} color="on-primary" size={26} />
      </Pressable>
      {isOpen && (
        <ActionSheet
          title={t('dashboard.quickActions.title')}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              ...describeAction('expense'),
              icon: ReceiptText,
              tone: 'warning',
              onPress: () =>
                navigation.navigate('MoneyEntryForm', { kind: 'expense' }),
            },
            {
              ...describeAction('report'),
              icon: Camera,
              tone: 'success',
              onPress: () => navigation.navigate('ReportComposer', {}),
            },
            {
              ...describeAction('project'),
              icon: HardHat,
              onPress: () => navigation.navigate('ProjectForm'),
            },
          ]}
        />
      )}
    </>
  );
}
