from celery import shared_task

from custody.notices.delivery import deliver_pending_notices


@shared_task
def send_pending_notices() -> None:
    """Runs when a notice is queued, and periodically to retry after a mail or broker outage."""
    deliver_pending_notices()
