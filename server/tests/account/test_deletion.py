from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from dev.fakes.payments import CANCELLED_MANDATES_KEY
from plomada.account.models import RetainedContract
from plomada.account.tasks import process_deletion_requests, purge_retained_contracts
from plomada.auth.models import User
from plomada.contracts.models import MandateStatus, PaymentAttempt
from plomada.core.database import db, get_current_time
from plomada.core.redis import get_redis
from plomada.media.models import MediaPurpose
from plomada.media.service import read_media
from plomada.projects.invites import create_invite
from tests.account.factories import (
    delete_account,
    find_in_database,
    request_deletion,
    run_task_later,
)
from tests.contracts.factories import create_contract, create_mandate
from tests.media.factories import create_photo
from tests.support.api import ApiClient
from tests.support.factories import PASSWORD, create_member, save_record
from tests.training.factories import create_course


def list_retained_contracts(api):
    return api.get("/account/retained-contracts").json["items"]


def is_stored(user_id):
    return db.session.scalar(select(User.id).where(User.id == user_id)) is not None


@pytest.fixture
def collection_in_flight(project, member):
    contract = create_contract(project)
    milestone, mandate = contract.milestones[0], create_mandate(contract, member.user)
    return save_record(
        PaymentAttempt(milestone=milestone, mandate=mandate, amount=milestone.amount)
    )


def test_request_needs_the_password(contractor):
    assert request_deletion(contractor, "wrong").json["code"] == "wrong_password"
    assert contractor.user.deletion_requested_at is None


def test_receipt_states_the_date_and_what_is_kept(project, member):
    create_contract(project)

    receipt = request_deletion(member).json

    remaining_time = datetime.fromisoformat(receipt["completesBy"]) - get_current_time()
    assert round(remaining_time / timedelta(days=1)) == 30
    assert (receipt["retainedContractCount"], receipt["retentionYears"]) == (1, 6)


def test_request_signs_out_every_phone(app, contractor):
    other_phone = ApiClient(app, contractor.user)

    request_deletion(contractor)

    assert other_phone.get("/projects").status_code == 401


def test_request_disconnects_sockets(contractor, connect_socket):
    socket = connect_socket(contractor.token)

    request_deletion(contractor)

    assert socket.wait_for_disconnect()


def test_request_blocks_sign_in(contractor, anonymous):
    request_deletion(contractor)

    login = {"email": contractor.user.email, "password": PASSWORD}

    assert anonymous.post("/auth/login", login).json["code"] == "invalid_credentials"


@pytest.mark.parametrize("party", ["contractor", "member"])
def test_request_cancels_mandates(request, project, member, party):
    mandate = create_mandate(create_contract(project), member.user)

    request_deletion(request.getfixturevalue(party))

    assert mandate.status is MandateStatus.CANCELLED


def test_request_of_a_contractor_revokes_their_invites(contractor, project, non_member):
    code = create_invite(project).code

    request_deletion(contractor)

    assert non_member.post("/invites/redeem", {"inviteCode": code}).status_code == 422


def test_erasure_waits_for_upload_urls_to_expire(contractor):
    request_deletion(contractor)

    run_task_later(process_deletion_requests, days=0.5)

    assert is_stored(contractor.user.id)


def test_erasure_waits_for_a_collection_in_flight(member, collection_in_flight):
    request_deletion(member)

    run_task_later(process_deletion_requests, days=28)

    assert is_stored(member.user.id)


def test_collection_in_flight_does_not_delay_the_erasure_past_30_days(member, collection_in_flight):
    user_id = member.user.id
    request_deletion(member)

    run_task_later(process_deletion_requests, days=29.1)

    assert not is_stored(user_id)


def test_erasure_leaves_other_accounts(contractor, other_contractor, member):
    delete_account(contractor)

    assert is_stored(other_contractor.user.id)
    assert is_stored(member.user.id)


def test_only_the_other_party_reads_a_retained_contract(
    contractor, project, member, non_member, other_contractor
):
    create_contract(project)

    delete_account(contractor)

    readers = (member, non_member, other_contractor)
    assert [len(list_retained_contracts(api)) for api in readers] == [1, 0, 0]


def test_contract_that_a_removed_member_had_a_mandate_for_is_retained(app, contractor, project):
    create_member(project)
    former_member = ApiClient(app, create_member(project))
    create_mandate(create_contract(project), former_member.user)
    contractor.delete(f"/projects/{project.id}/members/{former_member.user.id}")

    delete_account(former_member)

    assert len(list_retained_contracts(contractor)) == 1


@pytest.mark.parametrize(("days", "expected_count"), [(6 * 365, 1), (6 * 366, 0)])
def test_retained_contract_is_purged_after_six_years(project, member, days, expected_count):
    create_contract(project)
    delete_account(member)

    run_task_later(purge_retained_contracts, days)

    assert len(db.session.scalars(select(RetainedContract)).all()) == expected_count


def test_client_record_is_anonymized_in_the_language_of_the_contractor(contractor, member):
    contractor.user.language = "es"

    delete_account(member)

    [client] = contractor.get("/clients").json["items"]
    assert (client["name"], client["phone"], client["email"]) == ("Cliente eliminado", "", None)


def test_client_record_stays_while_another_member_remains(project, member):
    create_member(project)

    delete_account(member)

    assert project.client.name == "Elena Soler"


def test_client_record_is_anonymized_once_the_last_member_is_removed(contractor, project, member):
    partner = create_member(project)
    delete_account(member)
    contractor.delete(f"/projects/{project.id}/members/{partner.id}")

    run_task_later(process_deletion_requests, days=3)

    assert project.client.name == "Deleted client"


def test_erased_operator_leaves_the_courses_whole(operator):
    course = create_course(cover=create_photo(operator.user, MediaPurpose.LESSON))
    personal_data = (operator.user.name, operator.user.email)

    delete_account(operator)

    assert find_in_database(*personal_data) == set()
    assert read_media(course.cover)


def test_sign_in_that_overlaps_the_request_gives_no_access(app, contractor):
    request_deletion(contractor)

    overlapping_session = ApiClient(app, contractor.user)

    assert overlapping_session.get("/projects").status_code == 401


def test_erasure_cancels_a_mandate_that_overlapped_the_request(contractor, project, member):
    contract = create_contract(project)
    request_deletion(contractor)
    reference = create_mandate(contract, member.user).reference

    run_task_later(process_deletion_requests, days=2)

    assert get_redis().sismember(CANCELLED_MANDATES_KEY, reference)
