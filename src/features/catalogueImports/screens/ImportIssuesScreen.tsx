import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/shared/navigation';
import {
  Header,
  List,
  Notice,
  Pill,
  QueryView,
  Screen,
  Text,
} from '@/shared/ui';
import { useImportIssues } from '../hooks/useImports';

export function ImportIssuesScreen({
  route,
}: ScreenProps<'CatalogueImportIssues'>) {
  const { t } = useTranslation();
  const { importId, isHeading } = route.params;
  const query = useImportIssues(importId, isHeading);
  const kind = isHeading ? 'headings' : 'errors';

  return (
    <Screen header={<Header title={t(`catalogueImports.${kind}.title`)} />}>
      <QueryView query={query}>
        {issues => (
          <List
            variant="rows"
            items={issues}
            onEndReached={query.loadNextPage}
            header={<Notice message={t(`catalogueImports.${kind}.hint`)} />}
            renderItem={({ line, sku, issue }) => (
              <View accessible className="gap-1.5 px-4 py-3">
                <View className="flex-row items-center gap-2">
                  <Pill
                    tone={isHeading ? 'neutral' : 'destructive'}
                    label={t('catalogueImports.line', { line })}
                  />
                  <Text variant="caption" numberOfLines={1} className="flex-1">
                    {sku}
                  </Text>
                </View>
                <Text>{issue}</Text>
              </View>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
