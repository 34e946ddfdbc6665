"""Reads and renames the demo's users. Import it in `manage.py shell`."""

from django.db.models import Value
from django.db.models.functions import Replace

from accounts.models import User


def print_user_count(domain: str) -> None:
    print(User.objects.filter(email__endswith=f"@{domain}").count())


def change_domain(old_domain: str, new_domain: str) -> None:
    users = User.objects.filter(email__endswith=f"@{old_domain}")
    users.update(email=Replace("email", Value(old_domain), Value(new_domain)))
