import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { IconComponent, Tone } from '@/shared/ui';
import type { Category } from '../subjects';

export const CATEGORY_STYLES: Record<
  Category,
  { icon: IconComponent; tone: Tone }
> = {
  budget: { icon: FileText, tone: 'info' },
  payment: { icon: HandCoins, tone: 'warning' },
  report: { icon: Camera, tone: 'success' },
  message: { icon: MessageSquare, tone: 'info' },
  project: { icon: UserCheck, tone: 'success' },
};
