from uuid import UUID

from celery import shared_task
from flask_mail import Message

from plenum.extensions import db, mail
from plenum.mail_tasks import MAIL_TASK_OPTIONS
from plenum.models import User

INVITATION_MESSAGE = """\
Hello {member.display_name},

{inviter.display_name} has added you to {member.organisation.name} on Plenum, the app for field \
test plans.

Open Plenum on your phone and sign in as {member.email}. There is no password: the app e-mails \
you a code.
"""


@shared_task(**MAIL_TASK_OPTIONS)
def send_invitation(member_id: str, inviter_id: str) -> None:
    member = db.session.get_one(User, UUID(member_id))
    inviter = db.session.get_one(User, UUID(inviter_id))
    body = INVITATION_MESSAGE.format(member=member, inviter=inviter)
    mail.send(Message("You have been invited to Plenum", recipients=[member.email], body=body))
