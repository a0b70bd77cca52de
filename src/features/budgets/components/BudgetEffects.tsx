import { useConflictRecovery } from '../hooks/useConflictRecovery';

/** Mounted once for a contractor, since a queued save can be refused on any screen. */
export function BudgetEffects() {
  useConflictRecovery();
  return null;
}
