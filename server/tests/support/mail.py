import smtplib

from flask_mail import Connection


def fail_next_mail_connections(monkeypatch, failure_count):
    open_connection = Connection.__enter__
    errors = [smtplib.SMTPServerDisconnected() for _ in range(failure_count)]

    def open_or_fail(connection):
        if errors:
            raise errors.pop()
        return open_connection(connection)

    monkeypatch.setattr(Connection, "__enter__", open_or_fail)
