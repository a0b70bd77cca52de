from tests.support.factories import PASSWORD

EMAIL = "staff@plomada.example"


def run_create_operator(app, password=PASSWORD):
    arguments = ["create-operator", "--name", "Staff", "--email", EMAIL, "--password", password]
    return app.test_cli_runner().invoke(args=arguments)


def test_command_creates_an_operator_who_can_sign_in(app, anonymous):
    run_create_operator(app)

    response = anonymous.post("/auth/login", {"email": EMAIL, "password": PASSWORD})

    assert response.json["user"]["role"] == "operator"


def test_command_refuses_a_short_password(app):
    assert "Use at least 8 characters." in run_create_operator(app, "short").output


def test_command_refuses_an_address_in_use(app):
    run_create_operator(app)

    assert "An account already uses this e-mail address." in run_create_operator(app).output
