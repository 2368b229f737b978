from django.core.mail import EmailMessage
from django.core.mail.backends import console

latest_messages: dict[str, EmailMessage] = {}


class InboxEmailBackend(console.EmailBackend):
    """Prints the text of each message, and keeps each recipient's latest one for GET /dev/mail."""

    def write_message(self, message: EmailMessage) -> None:
        latest_messages.update(dict.fromkeys(message.to, message))
        print(f"\nMail to {', '.join(message.to)}:\n\n{message.body}", flush=True)
