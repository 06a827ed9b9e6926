import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask_mail import Message

from plenum.extensions import mail

LOOPBACK_ADDRESS = "127.0.0.1"


class RecordingHandler:
    def __init__(self):
        self.recipients = []
        self.credentials = []

    def authenticate_client(self, _server, _session, _envelope, _mechanism, credentials):
        self.credentials.append(tuple(credentials))
        return AuthResult(success=True)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        return "250 OK"


def find_free_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]


def send_message():
    mail.send(Message("Subject", recipients=["sam@example.com"], body="Body"))


@pytest.fixture
def trusted_authority(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


@pytest.fixture
def start_smtp_server(app, session, monkeypatch):
    """Start a STARTTLS server with a certificate, and make it the app's mail server."""

    def start_server(certificate):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(context)
        handler, port = RecordingHandler(), find_free_port()
        controller = Controller(
            handler,
            LOOPBACK_ADDRESS,
            port,
            tls_context=context,
            authenticator=handler.authenticate_client,
        )
        controller.start()
        cleanup.callback(controller.stop)
        options = {"server": LOOPBACK_ADDRESS, "port": port, "suppress": False}
        for name, value in (options | {"username": "plenum", "password": "secret"}).items():
            monkeypatch.setattr(app.extensions["mail"], name, value)
        return handler

    with ExitStack() as cleanup:
        yield start_server


def test_message_reaches_a_server_with_a_trusted_certificate(start_smtp_server, trusted_authority):
    handler = start_smtp_server(trusted_authority.issue_cert(LOOPBACK_ADDRESS))

    send_message()

    assert handler.recipients == ["sam@example.com"]


def test_login_uses_the_configured_credentials(start_smtp_server, trusted_authority):
    handler = start_smtp_server(trusted_authority.issue_cert(LOOPBACK_ADDRESS))

    send_message()

    assert handler.credentials == [(b"plenum", b"secret")]


def test_certificate_of_an_unknown_authority_is_refused(start_smtp_server):
    start_smtp_server(trustme.CA().issue_cert(LOOPBACK_ADDRESS))

    with pytest.raises(ssl.SSLCertVerificationError):
        send_message()


def test_certificate_of_another_host_is_refused(start_smtp_server, trusted_authority):
    start_smtp_server(trusted_authority.issue_cert("mail.example.com"))

    with pytest.raises(ssl.SSLCertVerificationError):
        send_message()
