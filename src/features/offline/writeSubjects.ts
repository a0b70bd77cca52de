import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ruler from 'lucide-react-native/icons/ruler';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { QueuedTopic, QueuedWrite } from '@/shared/infrastructure/queue';
import type { StackRoute } from '@/shared/navigation';
import type { IconComponent } from '@/shared/ui';

type WriteSubject = {
  icon: IconComponent;
  /** The screen on which the record is edited. */
  getRoute?: (id: string, projectId: string, write: QueuedWrite) => StackRoute;
};

export const WRITE_SUBJECTS: Record<QueuedTopic, WriteSubject> = {
  budgets: {
    icon: FileText,
    getRoute: (budgetId, projectId) => ({
      name: 'Budget',
      params: { budgetId, projectId },
    }),
  },
  clients: {
    icon: User,
    getRoute: clientId => ({ name: 'ClientDetail', params: { clientId } }),
  },
  estimates: {
    icon: Ruler,
    getRoute: estimateId => ({
      name: 'EstimateEditor',
      params: { estimateId },
    }),
  },
  lessonProgress: { icon: GraduationCap },
  messages: {
    icon: MessageCircle,
    getRoute: (_id, projectId) => ({
      name: 'ProjectDetail',
      params: { projectId, tab: 'messages' },
    }),
  },
  moneyEntries: {
    icon: Wallet,
    getRoute: (entryId, projectId, { body }) => ({
      name: 'MoneyEntryForm',
      params: {
        entryId,
        projectId,
        kind: body.kind === 'income' ? 'income' : 'expense',
      },
    }),
  },
  projects: {
    icon: HardHat,
    getRoute: projectId => ({ name: 'ProjectForm', params: { projectId } }),
  },
  reports: {
    icon: Camera,
    getRoute: (reportId, projectId) => ({
      name: 'ReportComposer',
      params: { projectId, reportId },
    }),
  },
};
