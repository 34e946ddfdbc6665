from django.db import DatabaseError, connection
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ApiError
from common.views import describe_endpoint


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @describe_endpoint("checkHealth")
    def get(self, request: Request) -> Response:
        """Answers 503 without PostgreSQL. Sync works without Redis and SMTP."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise ApiError(503, "database_unavailable", "PostgreSQL did not answer.") from error
        return Response(status=204)
