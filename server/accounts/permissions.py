from typing import TYPE_CHECKING
from uuid import UUID

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from accounts.authentication import get_request_user
from accounts.models import Role, User
from common.errors import ForbiddenError

if TYPE_CHECKING:
    from rest_framework.views import APIView

MANAGER_ROLES: frozenset[str] = frozenset({Role.OWNER, Role.PM})
FIELD_ROLES: frozenset[str] = MANAGER_ROLES | {Role.TECH}
ALL_ROLES: frozenset[str] = frozenset(Role)


def get_org_id(user: User) -> UUID:
    if user.org_id is None:
        raise ForbiddenError(f"User {user.id} has no organization.")
    return user.org_id


class IsMember(BasePermission):
    roles = ALL_ROLES

    def has_permission(self, request: Request, view: "APIView") -> bool:
        user = request.user
        return isinstance(user, User) and user.org_id is not None and user.role in self.roles


class IsManager(IsMember):
    roles = MANAGER_ROLES


class IsOwnerOfPathOrganization(IsMember):
    roles = frozenset({Role.OWNER})

    def has_permission(self, request: Request, view: "APIView") -> bool:
        is_owner = super().has_permission(request, view)
        return is_owner and view.kwargs["org_id"] == get_request_user(request).org_id
