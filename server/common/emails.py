from collections.abc import Iterable
from typing import Any

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

# File name, content and media type.
Attachment = tuple[str, str | bytes, str]


def send_templated_email(
    recipient: str,
    subject: str,
    template_name: str,
    context: dict[str, Any],
    attachments: Iterable[Attachment] = (),
) -> None:
    """Sends the `.txt` and `.html` templates named `template_name` as one message."""
    text = render_to_string(f"{template_name}.txt", context)
    # A line break in users' text would be refused in a header.
    message = EmailMultiAlternatives(" ".join(subject.split()), text, to=[recipient])
    message.attach_alternative(render_to_string(f"{template_name}.html", context), "text/html")
    for attachment in attachments:
        message.attach(*attachment)
    message.send()
