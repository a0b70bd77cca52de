import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaViewer } from '@/features/media';
import { formatFullDate } from '@/shared/i18n/format';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import { BottomBar, Button, EmptyState, List, QueryView } from '@/shared/ui';
import { useReports } from '../hooks/useReports';
import { ReportActionsSheet } from './ReportActionsSheet';
import { ReportEntry } from './ReportEntry';
import { TimelineSkeleton } from './TimelineRow';

/** With `mediaIndex` the report opens in the viewer, and without it in its menu. */
type Selection = { reportId: string; mediaIndex?: number };

export function ReportsTab({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isContractor = useCurrentUser().role === 'contractor';
  const query = useReports(projectId);
  const [selection, setSelection] = useState<Selection>();
  const clearSelection = () => setSelection(undefined);
  const selectedReport = query.data?.find(
    ({ id }) => id === selection?.reportId,
  );

  return (
    <>
      <QueryView query={query} skeleton={<TimelineSkeleton />}>
        {reports => (
          <List
            variant="plain"
            items={reports}
            onRefresh={query.refetch}
            renderItem={(report, index) => (
              <ReportEntry
                report={report}
                isFirst={index === 0}
                isLast={index === reports.length - 1}
                onOpenMedia={mediaIndex =>
                  setSelection({ reportId: report.id, mediaIndex })
                }
                onOpenActions={
                  isContractor
                    ? () => setSelection({ reportId: report.id })
                    : undefined
                }
              />
            )}
            empty={
              <EmptyState
                icon={Camera}
                title={t('reports.empty.title')}
                message={t(
                  isContractor
                    ? 'reports.empty.contractor'
                    : 'reports.empty.client',
                )}
              />
            }
          />
        )}
      </QueryView>
      {isContractor && (
        <BottomBar>
          <Button
            icon={Camera}
            label={t('reports.new')}
            onPress={() => navigation.navigate('ReportComposer', { projectId })}
          />
        </BottomBar>
      )}
      {selectedReport &&
        (selection?.mediaIndex === undefined ? (
          <ReportActionsSheet
            report={selectedReport}
            onClose={clearSelection}
          />
        ) : (
          <MediaViewer
            items={selectedReport.media}
            initialIndex={selection.mediaIndex}
            title={formatFullDate(selectedReport.publishedAt)}
            caption={selectedReport.text}
            onClose={clearSelection}
          />
        ))}
    </>
  );
}
