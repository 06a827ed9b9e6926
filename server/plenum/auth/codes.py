import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from plenum.errors import ApiError, ErrorCode
from plenum.extensions import db, get_settings
from plenum.models import SignInCode, User
from plenum.transactions import commit_transaction

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5


def find_active_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email, User.active))


def issue_sign_in_code(user: User) -> str:
    """Return a new code, which replaces the previous one."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    columns = {
        "code_hash": hash_code(user, code),
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
        "attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(user_id=user.id, **columns)
        .on_conflict_do_update(index_elements=[SignInCode.user_id], set_=columns)
    )
    return code


def verify_sign_in_code(email: str, code: str) -> User:
    """Consume the code and return its user. Every kind of failure raises the same error."""
    user = find_active_user(email)
    code_hash = record_attempt(user) if user else None
    if not (user and code_hash and hmac.compare_digest(code_hash, hash_code(user, code))):
        # A failed request is rolled back, and this attempt must still count.
        commit_transaction()
        raise ApiError(400, ErrorCode.INVALID_CODE, "code is incorrect, expired or exhausted")
    db.session.execute(delete(SignInCode).where(SignInCode.user_id == user.id))
    return user


def record_attempt(user: User) -> str | None:
    """Return the hash of the user's usable code. The row lock serialises concurrent attempts."""
    return db.session.scalar(
        update(SignInCode)
        .where(
            SignInCode.user_id == user.id,
            SignInCode.expires_at > datetime.now(UTC),
            SignInCode.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )


def hash_code(user: User, code: str) -> str:
    return compute_keyed_hash(f"sign-in-code:{user.id}:{code}")


def compute_keyed_hash(text: str) -> str:
    """A plain hash of a code or an e-mail address could be reversed by enumeration."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), text.encode(), "sha256").hex()
