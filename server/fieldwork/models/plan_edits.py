from django.db import models


class PlanEdit(models.Model):
    """What the latest editor of a plan record could see of the field work."""

    # A project, location, event or planned sample.
    record_id = models.UUIDField(primary_key=True)
    # The editor's last pull before the edit arrived. Null when they had never pulled.
    last_pull_at = models.DateTimeField(null=True)
