import bcrypt

from plomada.services import get_settings

MAX_PASSWORD_BYTES = 72


def hash_password(password: str) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt(get_settings().bcrypt_rounds)).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None takes equally long, so timing reveals no account."""
    if password_hash is None:
        hash_password(password)
        return False
    return bcrypt.checkpw(password.encode(), password_hash.encode())
