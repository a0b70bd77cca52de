import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductRow, useProduct } from '@/features/catalogue';
import {
  isProjectOpen,
  type Project,
  ProjectStatusPill,
  useProjects,
} from '@/features/projects';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import {
  EmptyState,
  Header,
  List,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
} from '@/shared/ui';
import { AddToBudgetSheet } from '../components/AddToBudgetSheet';

export function AddToBudgetScreen({ route }: ScreenProps<'AddToBudget'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const productQuery = useProduct(route.params.productId);
  const projectsQuery = useProjects();
  const [chosenProject, setChosenProject] = useState<Project | null>(null);

  return (
    <Screen header={<Header title={t('budgets.addProduct.title')} />}>
      <QueryView query={productQuery}>
        {({ product }) => (
          <QueryView query={projectsQuery}>
            {projects => (
              <>
                <List
                  variant="rows"
                  items={projects.filter(isProjectOpen)}
                  onRefresh={projectsQuery.refetch}
                  header={
                    <>
                      <RowGroup>
                        <ProductRow product={product} />
                      </RowGroup>
                      <SectionTitle
                        title={t('budgets.addProduct.chooseProject')}
                      />
                    </>
                  }
                  renderItem={project => (
                    <Row
                      icon={HardHat}
                      title={project.name}
                      caption={project.clientName}
                      trailing={<ProjectStatusPill status={project.status} />}
                      onPress={() => setChosenProject(project)}
                    />
                  )}
                  empty={
                    <EmptyState
                      icon={HardHat}
                      title={t('budgets.addProduct.emptyTitle')}
                      message={t('budgets.addProduct.emptyMessage')}
                      action={{
                        label: t('budgets.addProduct.newProject'),
                        onPress: () => navigation.navigate('ProjectForm'),
                      }}
                    />
                  }
                />
                {chosenProject && (
                  <AddToBudgetSheet
                    product={product}
                    project={chosenProject}
                    onClose={() => setChosenProject(null)}
                  />
                )}
              </>
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
