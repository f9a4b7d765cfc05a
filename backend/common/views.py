from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ApiError, BadRequestError, RouteNotFoundError


class PublicView(APIView):
    # With an authentication class, an expired Bearer header would turn the response into a 401.
    authentication_classes = ()
    permission_classes = ()


class HealthSerializer(serializers.Serializer):
    status = serializers.ChoiceField(["ok"])


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Report that the process is alive, without contacting PostgreSQL or Redis."""
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(BadRequestError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(RouteNotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(ApiError())


def _render_error(error: ApiError) -> JsonResponse:
    return JsonResponse(error.get_body(), status=error.status_code)
