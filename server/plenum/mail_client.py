"""Flask-Mail with a safe connection. Its own accepts any certificate and has no timeout."""

import ssl
from smtplib import SMTP

from flask import current_app
from flask_mail import Connection, Mail

SMTP_TIMEOUT_SECONDS = 15


class VerifiedConnection(Connection):
    def configure_host(self) -> SMTP:
        host = SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class MailClient(Mail):
    def connect(self) -> Connection:
        return VerifiedConnection(current_app.extensions["mail"])
