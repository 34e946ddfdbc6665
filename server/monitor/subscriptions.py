from accounts.authentication import authenticate_device
from accounts.models import User
from accounts.permissions import MANAGER_ROLES
from sync.access.grants import refresh_grants
from sync.pull.cursor import Cursor
from sync.pull.pages import Page, fill_page


class Subscription:
    """The state of one socket. Each method raises AuthenticationFailed once the token has ended."""

    def __init__(self, token: bytes) -> None:
        self._token = token
        counter = refresh_grants(self.authenticate_user())
        self.org_id = counter.org_id
        self._revision = counter.revision

    def authenticate_user(self) -> User:
        return authenticate_device(self._token).user

    def poll_changes(self) -> bool:
        """Returns whether a pull would deliver anything that was committed since the last call."""
        user = self.authenticate_user()
        if user.role in MANAGER_ROLES:
            return True
        counter = refresh_grants(user)
        page = Page(user)
        fill_page(page, Cursor(counter.epoch, self._revision, counter.revision))
        self._revision = counter.revision
        return bool(page.rows or page.tombstones)
