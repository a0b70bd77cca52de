import Big from 'big.js';
import type { Contract, Milestone } from '../api';

export function hasAction(
  milestone: Milestone,
  action: Milestone['actions'][number],
) {
  return milestone.actions.includes(action);
}

export function isPartlyPaid(milestone: Milestone): boolean {
  return Big(milestone.paidAmount).gt(0) && milestone.state !== 'paid';
}

export function findLastEvent(
  milestone: Milestone,
  action: Milestone['actions'][number],
) {
  return milestone.events.filter(event => event.action === action).pop();
}

/** Whether the caller's approval leads to a debit, at once or when the bank accepts the mandate. */
export function hasOpenMandate({
  isDebitAvailable,
  mandateStatus,
}: Contract): boolean {
  return (
    isDebitAvailable &&
    (mandateStatus === 'active' || mandateStatus === 'pending')
  );
}

/** What the client's mandate would debit as soon as it becomes active. */
export function listAuthorisedMilestones(contract: Contract): Milestone[] {
  return contract.milestones.filter(
    milestone => milestone.state === 'approved' && milestone.isApprovedByCaller,
  );
}

export function isAwaitingTransfer(
  contract: Contract,
  milestone: Milestone,
): boolean {
  const willBeDebited =
    hasOpenMandate(contract) && milestone.isApprovedByCaller;
  return milestone.state === 'approved' && !willBeDebited;
}

export function listPayableMilestones(contract: Contract): Milestone[] {
  return contract.milestones.filter(milestone =>
    hasAction(milestone, 'record_payment'),
  );
}

export function isPaidInFull({ collectedAmount, total }: Contract): boolean {
  return Big(collectedAmount).eq(total);
}
