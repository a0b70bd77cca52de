"""The demo accounts, and a firm with a year of clients and projects. Everything is fictional."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal

from dev.logins import PASSWORD, get_demo_email
from plomada.auth.models import Role, User
from plomada.auth.service import create_user
from plomada.clients.models import Client
from plomada.companies.models import Company
from plomada.companies.service import create_company
from plomada.core.database import db
from plomada.projects.models import Project, ProjectMember, ProjectStatus

TERMS = (
    "Prices include materials, labour and removal of rubble. Permits and fees are not included.\n"
    "Any extra work is quoted as a change order and starts only once you approve it.\n"
    "Workmanship is guaranteed for two years from handover."
)


@dataclass(frozen=True)
class ProjectPlan:
    name: str
    client_name: str
    address: str
    status: ProjectStatus
    start_days_ago: int
    duration_days: int
    percent_complete: int
    # Selects the budget's contents: "flat", "kitchen", "bathroom" or "painting".
    job_type: str
    area: int


_ACTIVE, _FINISHED = ProjectStatus.IN_PROGRESS, ProjectStatus.FINISHED
_DRAFT, _QUOTED, _CANCELLED = ProjectStatus.DRAFT, ProjectStatus.QUOTED, ProjectStatus.CANCELLED

PROJECT_PLANS = [
    ProjectPlan(*values)
    for values in [
        ("Ruzafa flat", "Elena Soler", "C. de Cádiz 42", _ACTIVE, 70, 117, 62, "flat", 88),
        ("El Carmen loft", "Pau Ferrer", "C. Alta 7", _QUOTED, -21, 60, 0, "flat", 42),
        ("Patraix kitchen", "Nuria Gil", "C. Cuenca 9", _ACTIVE, 35, 45, 85, "kitchen", 12),
        ("Benimaclet bathroom", "Jordi Vidal", "C. Murta 15", _DRAFT, -30, 18, 0, "bathroom", 8),
        ("Malvarrosa bathroom", "Elena Soler", "C. Cavite 88", _QUOTED, -45, 20, 0, "bathroom", 6),
        ("Cabanyal house", "Marta Roig", "C. de la Reina 121", _ACTIVE, 24, 140, 20, "flat", 104),
        ("Campanar painting", "Hugo Peris", "Av. Maestro Rodrigo 30", _ACTIVE, 6, 14, 40, "painting", 95),
        ("Mestalla kitchen", "Lucía Navarro", "C. de Chile 4", _FINISHED, 100, 40, 100, "kitchen", 14),
        ("Algirós bathroom", "Andrés Molina", "C. Serpis 61", _FINISHED, 130, 22, 100, "bathroom", 7),
        ("Eixample flat", "Carmen Ibáñez", "C. Conde Altea 18", _FINISHED, 215, 110, 100, "flat", 96),
        ("Torrent kitchen", "Iván Torres", "Av. al Vedat 103", _CANCELLED, 160, 40, 10, "kitchen", 10),
        ("Extramurs painting", "Rosa Beltrán", "C. Quart 56", _FINISHED, 185, 12, 100, "painting", 110),
        ("Monteolivete bathroom", "Nuria Gil", "C. Pedro Aleixandre 22", _FINISHED, 245, 24, 100, "bathroom", 9),
        ("Orriols flat", "Samuel Ortega", "C. Duque de Mandas 11", _FINISHED, 335, 95, 100, "flat", 72),
        ("Jesús kitchen", "Inés Llorens", "C. Carcaixent 5", _FINISHED, 290, 38, 100, "kitchen", 11),
        ("La Saïdia bathroom", "Tomás Ribera", "C. Sagunto 74", _FINISHED, 358, 25, 100, "bathroom", 5),
    ]
]  # fmt: skip


@dataclass(frozen=True)
class DemoFirm:
    company: Company
    client_user: User
    operator: User
    today: date
    projects: list[tuple[Project, ProjectPlan]]


def get_time_on(day: date, hour: int = 10, minute: int = 0) -> datetime:
    """Return that time on `day`, or the current time if it lies in the future."""
    return min(datetime.combine(day, time(hour, minute), UTC), datetime.now(UTC))


def _create_account(role: Role, name: str) -> User:
    user = create_user(role, name, get_demo_email(role), PASSWORD)
    user.is_email_confirmed = True
    return user


def _create_company() -> Company:
    company = create_company(_create_account(Role.CONTRACTOR, "Vicent Albiol"), "Reformas Albiol")
    company.tax_id = "B12345674"
    company.address = "C. de Sueca 31, 46006 València"
    company.phone = "+34963000000"
    company.iban = "ES9121000418450200051332"
    company.default_vat_pct = Decimal("21.00")
    company.terms = TERMS
    return company


def _create_clients(company: Company) -> dict[str, Client]:
    names = dict.fromkeys(plan.client_name for plan in PROJECT_PLANS)
    clients = {
        name: Client(
            company_id=company.id,
            name=name,
            phone=f"+346{12345678 + index * 1010101}",
            email=f"client{index + 1}@plomada.example",
        )
        for index, name in enumerate(names)
    }
    db.session.add_all(clients.values())
    return clients


def _create_project(company: Company, client: Client, plan: ProjectPlan) -> Project:
    today = company.get_local_date()
    start_date = today - timedelta(days=plan.start_days_ago)
    project = Project(
        company=company,
        client=client,
        name=plan.name,
        address=plan.address,
        status=plan.status,
        start_date=start_date,
        planned_end_date=start_date + timedelta(days=plan.duration_days),
        percent_complete=plan.percent_complete,
        created_at=get_time_on(min(start_date - timedelta(days=20), today - timedelta(days=6))),
    )
    db.session.add(project)
    return project


def seed_firm() -> DemoFirm:
    company = _create_company()
    client_user = _create_account(Role.CLIENT, "Elena Soler")
    operator = _create_account(Role.OPERATOR, "Olga Marín")
    clients = _create_clients(company)
    projects = [
        (_create_project(company, clients[plan.client_name], plan), plan) for plan in PROJECT_PLANS
    ]
    db.session.flush()

    clients[client_user.name].user_id = client_user.id
    db.session.add_all(
        ProjectMember(project_id=project.id, user_id=client_user.id, joined_at=project.created_at)
        for project, plan in projects
        if plan.client_name == client_user.name
    )
    db.session.flush()
    return DemoFirm(company, client_user, operator, company.get_local_date(), projects)
