"""Outgoing mail, through Flask-Mail."""

import smtplib
import ssl
from contextlib import suppress
from datetime import timedelta
from urllib.parse import urlsplit

from flask import Flask, current_app, render_template
from flask_mail import Connection, Mail, Message

from evenside.settings import Settings

# Below the app's request timeout of 8 seconds, so that the user sees the cause.
SMTP_TIMEOUT_SECONDS = 5
IMPLICIT_TLS_PORT = 465


def register_mail_extension(app: Flask) -> None:
    """Flask-Mail's Message reads this extension; the connection takes its values from Settings."""
    app.extensions["mail"] = Mail().init_mail({})


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        # Without a name for EHLO, smtplib looks this machine up in DNS for every message.
        arguments = (settings.smtp_host, settings.smtp_port, urlsplit(settings.public_url).hostname)
        host: smtplib.SMTP
        if settings.smtp_use_tls and settings.smtp_port == IMPLICIT_TLS_PORT:
            tls_context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*arguments, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
        else:
            host = smtplib.SMTP(*arguments, timeout=SMTP_TIMEOUT_SECONDS)
            if settings.smtp_use_tls:
                host.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host

    def __exit__(self, *_exception_info: object) -> None:
        if self.host is not None:
            # A failed QUIT does not undo a delivery.
            with suppress(OSError):
                self.host.quit()
            self.host.close()


def send_sign_in_code(settings: Settings, email: str, code: str, lifetime: timedelta) -> None:
    """Raise OSError, which SMTPException extends, if the server does not accept the message."""
    values = {"code": code, "lifetime_minutes": lifetime // timedelta(minutes=1)}
    message = Message(
        subject=f"{code} is your Evenside sign-in code",
        sender=settings.mail_sender,
        recipients=[email],
        body=render_template("sign_in_code.txt", **values),
        html=render_template("sign_in_code.html", **values),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    with VerifiedConnection(settings) as connection:
        connection.send(message)
