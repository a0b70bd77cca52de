"""Rows for every list that the read routes return."""

from plomada.account.retention import retain_contracts
from plomada.budgets.drafts import replace_lines
from plomada.budgets.models import BudgetKind, BudgetState
from plomada.budgets.schemas import BudgetLineRequest
from plomada.contracts.models import Milestone, MilestoneState
from plomada.media.models import MediaPurpose
from plomada.projects.models import ProjectMember
from plomada.training.models import LessonImage, LessonProgress
from tests.access.scenario import Caller
from tests.budgets.factories import build_line, create_budget
from tests.catalogue.factories import create_product
from tests.catalogue_imports.support import build_csv, preview_file
from tests.contracts.factories import create_contract
from tests.contracts.support import record_payment
from tests.media.factories import create_photo
from tests.messages.factories import create_message
from tests.money_entries.factories import create_expense, create_receipt
from tests.reports.factories import create_report
from tests.support.factories import create_client, create_member, create_project, save_record
from tests.training.factories import create_course, create_lesson

# Occurs in every text that only the owner may read.
OWNER_TEXT = "owner-only"
# Occurs in every text that only the owner and their own client may read.
PARTY_TEXT = "parties-only"
UNIT_COST = "731.59"


def _build_lines(count):
    return [
        build_line(
            description=PARTY_TEXT,
            product_id=str(create_product().id),
            supplier_name=OWNER_TEXT,
            unit_cost=UNIT_COST,
        )
        for _ in range(count)
    ]


def _add_budget_rows(scenario):
    project = scenario.project
    for budget in (scenario.draft, scenario.sent_budget, scenario.approved_budget):
        lines = _build_lines(len(budget.lines) + 1)
        replace_lines(budget, [BudgetLineRequest(**line) for line in lines])
    create_budget(project, lines=[{"description": OWNER_TEXT}], title=OWNER_TEXT)
    create_budget(project, BudgetState.APPROVED, _build_lines(1), BudgetKind.CHANGE_ORDER)
    line = _build_lines(1)[0] | {"description": OWNER_TEXT, "fixedQty": "1"}
    scenario.api_clients[Caller.OWNER].post("/estimates", {"name": OWNER_TEXT, "lines": [line]})


def _add_project_rows(scenario, project):
    owner = scenario.owner
    create_message(project, create_member(project), PARTY_TEXT)
    create_report(project, [create_photo(owner)], text=PARTY_TEXT)
    today = owner.company.get_local_date()
    create_expense(project, date=today, note=OWNER_TEXT, receipt=create_receipt(owner))


def _add_milestone(scenario):
    milestones = scenario.contract.milestones
    milestone = Milestone(
        position=len(milestones), title=PARTY_TEXT, amount=100, state=MilestoneState.REQUESTED
    )
    milestones.append(milestone)
    record_payment(scenario.api_clients[Caller.OWNER], save_record(milestone), "10")


def _add_project(scenario):
    company = scenario.owner.company
    create_client(company, name=OWNER_TEXT)
    project = create_project(company, name=PARTY_TEXT)
    save_record(ProjectMember(project_id=project.id, user_id=scenario.member.id))
    create_contract(project)
    create_budget(project, BudgetState.SENT, kind=BudgetKind.CHANGE_ORDER)
    _add_project_rows(scenario, project)
    retain_contracts(create_member(project))


def _add_operator_rows(scenario):
    operator = scenario.api_clients[Caller.OPERATOR]
    cover, image = (create_photo(operator.user, MediaPurpose.LESSON) for _ in range(2))
    lesson = create_lesson(create_course(cover=cover))
    scenario.lesson.image_links.append(LessonImage(media=image))
    save_record(LessonProgress(user_id=scenario.owner.id, lesson_id=lesson.id))
    preview_file(operator, build_csv("Cerámica Sur,A1,Tile,Tiles,m2,50,20"))


def add_list_rows(scenario):
    """Add a row to each list, with related records that no other row shares."""
    _add_budget_rows(scenario)
    _add_project_rows(scenario, scenario.project)
    _add_milestone(scenario)
    _add_project(scenario)
    _add_operator_rows(scenario)
