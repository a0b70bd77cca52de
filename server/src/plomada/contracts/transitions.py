"""The milestone state machine."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from flask_babel import gettext as _

from plomada.auth.models import Role, User
from plomada.contracts.models import Milestone, MilestoneEvent
from plomada.contracts.models import MilestoneAction as Action
from plomada.contracts.models import MilestoneState as State
from plomada.contracts.notifications import notify_of_milestone_event
from plomada.core.database import get_current_time
from plomada.core.errors import ConflictError
from plomada.projects.models import ProjectStatus


class System(Enum):
    SERVER = auto()
    GATEWAY = auto()


@dataclass(frozen=True)
class Transition:
    actor: Role | System
    # Maps each state that allows the action to the next state.
    targets: dict[State, State]


def _move_states(sources: Collection[State], target: State) -> dict[State, State]:
    return dict.fromkeys(sources, target)


def _keep_states(excluded: Collection[State] = ()) -> dict[State, State]:
    return {state: state for state in State if state not in excluded}


TRANSITIONS = {
    Action.REQUEST: Transition(
        Role.CONTRACTOR,
        _move_states([State.PENDING, State.FAILED, State.DISPUTED], State.REQUESTED),
    ),
    Action.CANCEL_REQUEST: Transition(
        Role.CONTRACTOR,
        _move_states(
            [State.REQUESTED, State.DISPUTED, State.APPROVED, State.FAILED], State.PENDING
        ),
    ),
    Action.APPROVE: Transition(
        Role.CLIENT, _move_states([State.REQUESTED, State.DISPUTED], State.APPROVED)
    ),
    Action.DISPUTE: Transition(Role.CLIENT, {State.REQUESTED: State.DISPUTED}),
    Action.START_COLLECTION: Transition(System.SERVER, {State.APPROVED: State.COLLECTING}),
    Action.CONFIRM_DEBIT: Transition(System.GATEWAY, {State.COLLECTING: State.PAID}),
    Action.FAIL_DEBIT: Transition(System.GATEWAY, {State.COLLECTING: State.FAILED}),
    Action.RETURN_DEBIT: Transition(System.GATEWAY, _keep_states() | {State.PAID: State.FAILED}),
    Action.RECORD_PAYMENT: Transition(
        Role.CONTRACTOR, _keep_states(excluded=[State.COLLECTING, State.PAID])
    ),
    Action.REVERSE_PAYMENT: Transition(
        Role.CONTRACTOR, _keep_states(excluded=[State.COLLECTING]) | {State.PAID: State.PENDING}
    ),
    Action.APPLY_DEDUCTION: Transition(System.SERVER, {State.PENDING: State.PENDING}),
}


def is_action_allowed(milestone: Milestone, action: Action) -> bool:
    if action is Action.REQUEST and milestone.contract.project.status is ProjectStatus.CANCELLED:
        return False
    return milestone.state in TRANSITIONS[action].targets


def check_action(milestone: Milestone, action: Action) -> None:
    if not is_action_allowed(milestone, action):
        raise build_stale_milestone_error()


def build_stale_milestone_error() -> ConflictError:
    message = _("This milestone has changed. Check it and try again.")
    return ConflictError("milestone_changed", message)


def list_actions(milestone: Milestone, role: Role) -> list[Action]:
    return [
        action
        for action, transition in TRANSITIONS.items()
        if transition.actor is role and is_action_allowed(milestone, action)
    ]


def _get_next_state(milestone: Milestone, action: Action) -> State:
    """A milestone is `paid` exactly when its balance is 0."""
    if milestone.balance == 0:
        return State.PAID
    target = TRANSITIONS[action].targets[milestone.state]
    return State.PENDING if target is State.PAID else target


def apply_transition(
    milestone: Milestone,
    action: Action,
    amount: Decimal,
    actor: User | None = None,
    reason: str | None = None,
) -> None:
    """Change the state, extend the history and notify. The caller updates the amounts first."""
    check_action(milestone, action)
    next_state = _get_next_state(milestone, action)
    if next_state is not milestone.state:
        milestone.state = next_state
        milestone.state_changed_at = get_current_time()
    event = MilestoneEvent(action=action, actor=actor, amount=amount, reason=reason)
    milestone.events.append(event)
    notify_of_milestone_event(milestone, event)
