"""SMTP sink on SMTP_PORT. `GET /mailbox` on MAILBOX_PORT lists what it received, newest first."""

import email
import email.policy
import logging
import os
from collections import deque

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask
from werkzeug.serving import make_server

messages: deque[dict[str, str]] = deque(maxlen=200)
app = Flask(__name__)


class MessageHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.original_content, policy=email.policy.default)
        messages.appendleft(
            {"id": message["Message-ID"], "to": message["To"], "subject": message["Subject"]}
        )
        print(f"To {message['To']}: {message['Subject']}")
        return "250 OK"


@app.get("/mailbox")
def list_messages() -> list[dict[str, str]]:
    return list(messages)


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    Controller(MessageHandler(), hostname="127.0.0.1", port=int(os.environ["SMTP_PORT"])).start()
    make_server("127.0.0.1", int(os.environ["MAILBOX_PORT"]), app).serve_forever()
