import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Row } from '@/shared/ui';

export function PaidInFullCard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <Row
        icon={BadgeCheck}
        tone="success"
        title={t('contracts.paidInFull.title')}
        caption={t('contracts.paidInFull.caption')}
      />
      {children && <View className="gap-2.5 px-4 pb-4">{children}</View>}
    </Card>
  );
}
