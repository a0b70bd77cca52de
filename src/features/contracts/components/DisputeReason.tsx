import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { Notice } from '@/shared/ui';
import type { Milestone } from '../api';
import { findLastEvent } from '../domain/milestones';

/** Renders nothing unless the milestone is disputed. */
export function DisputeReason({ milestone }: { milestone: Milestone }) {
  const reason = findLastEvent(milestone, 'dispute')?.reason;
  return milestone.state === 'disputed' && reason ? (
    <Notice tone="destructive" icon={MessageSquareWarning} message={reason} />
  ) : null;
}
