import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, Text } from '@/shared/ui';

export function Terms({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    text !== '' && (
      <>
        <SectionTitle title={t('budgets.terms')} />
        <Card>
          <Text>{text}</Text>
        </Card>
      </>
    )
  );
}
