from datetime import timedelta

from celery import shared_task
from flask_mail import Message
from sqlalchemy import delete, func

from plenum.auth.codes import CODE_LIFETIME, find_active_user, issue_sign_in_code
from plenum.extensions import db, mail
from plenum.mail_tasks import MAIL_TASK_OPTIONS
from plenum.models import SignInCode, UserSession
from plenum.transactions import commit_transaction

SIGN_IN_MESSAGE = """\
Your Plenum sign-in code is {code}

Enter it in the app within {minute_count} minutes. It works once.

If you didn't ask for a code, you can ignore this e-mail.
"""


@shared_task(expires=CODE_LIFETIME.total_seconds(), **MAIL_TASK_OPTIONS)
def send_sign_in_code(email: str) -> None:
    """Look up the user and create the code here, not in the request.

    The request then does the same work for any address, and no code passes through Redis.
    """
    user = find_active_user(email)
    if user is None:
        return
    code = issue_sign_in_code(user)
    commit_transaction()
    body = SIGN_IN_MESSAGE.format(code=code, minute_count=CODE_LIFETIME // timedelta(minutes=1))
    mail.send(Message("Your Plenum sign-in code", recipients=[user.email], body=body))


@shared_task
def delete_expired_credentials() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= func.now()))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= func.now()))
    commit_transaction()
