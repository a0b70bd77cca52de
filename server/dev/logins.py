"""The demo accounts' credentials. Run as a module, it prints them."""

PASSWORD = "plomada-demo"


def get_demo_email(role: str) -> str:
    return f"{role}@plomada.example"


if __name__ == "__main__":
    emails = ", ".join(get_demo_email(role) for role in ("contractor", "client", "operator"))
    print(f"Logins   {emails} (password {PASSWORD})\n")
