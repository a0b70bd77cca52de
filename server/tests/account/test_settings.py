from tests.support.api import ApiClient
from tests.support.factories import PASSWORD
from tests.support.outbox import get_latest_code

NEW_EMAIL = "new@plomada.example"
NEW_PASSWORD = "battery staple"


def change_email(client, email=NEW_EMAIL, password=PASSWORD):
    return client.put("/account/email", {"email": email, "password": password})


def change_password(client, password=PASSWORD, new_password=NEW_PASSWORD):
    return client.put("/account/password", {"password": password, "newPassword": new_password})


def test_profile_stores_the_name_and_the_normalized_phone(member):
    user = member.put("/account/profile", {"name": "Elena Gil", "phone": "612 34 56 78"}).json

    assert (user["name"], user["phone"]) == ("Elena Gil", "+34612345678")


def test_changed_address_is_unconfirmed(contractor):
    contractor.user.is_email_confirmed = True

    user = change_email(contractor).json

    assert (user["email"], user["isEmailConfirmed"]) == (NEW_EMAIL, False)


def test_changed_address_gets_a_code_that_confirms_it(contractor):
    change_email(contractor)

    response = contractor.post("/auth/confirm-email", {"code": get_latest_code(NEW_EMAIL)})

    assert response.json["isEmailConfirmed"]


def test_reset_code_of_the_old_address_stops_working(contractor, anonymous):
    old_email = contractor.user.email
    anonymous.post("/auth/reset-code", {"email": old_email})
    change_email(contractor)

    reset = {"email": NEW_EMAIL, "code": get_latest_code(old_email), "password": NEW_PASSWORD}

    assert anonymous.post("/auth/reset-password", reset).json["code"] == "invalid_code"


def test_address_change_needs_the_password(contractor):
    response = change_email(contractor, password="wrong")

    assert response.json["fieldErrors"] == {"password": "This password is wrong."}
    assert contractor.user.email != NEW_EMAIL


def test_address_of_another_account_is_refused(contractor, member):
    assert change_email(contractor, member.user.email).json["code"] == "email_taken"


def test_current_address_is_refused(contractor):
    assert change_email(contractor, contractor.user.email).json["code"] == "email_unchanged"


def test_new_password_signs_in(contractor, anonymous):
    change_password(contractor)

    login = {"email": contractor.user.email, "password": NEW_PASSWORD}

    assert anonymous.post("/auth/login", login).status_code == 200


def test_password_change_leaves_only_the_new_token_valid(app, contractor):
    other_phone = ApiClient(app, contractor.user)

    this_phone = ApiClient(app, token=change_password(contractor).json["token"])

    clients = (contractor, other_phone, this_phone)
    assert [client.post("/auth/refresh").status_code for client in clients] == [401, 401, 200]


def test_password_change_needs_the_current_password(contractor):
    assert change_password(contractor, password="wrong").json["code"] == "wrong_password"


def test_repeated_wrong_passwords_are_rate_limited(contractor):
    statuses = [change_password(contractor, password="wrong").status_code for _index in range(11)]

    assert statuses == [422] * 10 + [429]
