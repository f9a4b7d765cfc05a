from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.status import HTTP_204_NO_CONTENT
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.codes import request_code, verify_code
from accounts.serializers import (
    AccessTokenSerializer,
    RefreshTokenSerializer,
    SessionSerializer,
    SignInCodeSerializer,
    UserSerializer,
    VerificationSerializer,
)
from accounts.services import delete_account, set_display_name
from accounts.tokens import create_refresh_token, refresh_access_token, revoke_refresh_token
from common.openapi import describe_errors
from common.throttles import IpAddressThrottle
from common.validation import validate_data
from common.views import PublicView


class RequestCodeThrottle(IpAddressThrottle):
    scope = "request_code_ip"


class VerifyCodeThrottle(IpAddressThrottle):
    scope = "verify_code_ip"


class RequestCodeView(PublicView):
    throttle_classes = (RequestCodeThrottle,)

    @extend_schema(
        operation_id="requestCode",
        request=SignInCodeSerializer,
        responses={204: None, **describe_errors(400, 413, 415, 429)},
    )
    def post(self, request: Request) -> Response:
        """Mail a sign-in code. The response is the same for known and unknown addresses."""
        request_code(**validate_data(SignInCodeSerializer, request.data), now=timezone.now())
        return Response(status=HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicView):
    throttle_classes = (VerifyCodeThrottle,)

    @extend_schema(
        operation_id="verifyCode",
        request=VerificationSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 413, 415, 429)},
    )
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for tokens. The first sign-in creates the account."""
        credentials = validate_data(VerificationSerializer, request.data)
        user = verify_code(**credentials, now=timezone.now())
        token = create_refresh_token(user.id)
        session = {"access_token": token.access_token, "refresh_token": token, "user": user}
        return Response(SessionSerializer(session).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshAccessToken",
        request=RefreshTokenSerializer,
        responses={200: AccessTokenSerializer, **describe_errors(400, 401, 413, 415)},
    )
    def post(self, request: Request) -> Response:
        """Issue an access token. The refresh token stays valid."""
        access_token = refresh_access_token(**validate_data(RefreshTokenSerializer, request.data))
        return Response(AccessTokenSerializer({"access_token": access_token}).data)


class LogoutView(PublicView):
    @extend_schema(
        operation_id="logOut",
        request=RefreshTokenSerializer,
        responses={204: None, **describe_errors(400, 413, 415)},
    )
    def post(self, request: Request) -> Response:
        """Blacklist the refresh token."""
        revoke_refresh_token(**validate_data(RefreshTokenSerializer, request.data))
        return Response(status=HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(
        operation_id="getAccount", responses={200: UserSerializer, **describe_errors(401)}
    )
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(
        operation_id="updateAccount",
        request=UserSerializer,
        responses={200: UserSerializer, **describe_errors(400, 401, 413, 415)},
    )
    def patch(self, request: Request) -> Response:
        user = get_user(request)
        set_display_name(user=user, **validate_data(UserSerializer, request.data))
        return Response(UserSerializer(user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401)})
    def delete(self, request: Request) -> Response:
        """Erase the account, its memberships, and the trips that it owns with their images."""
        delete_account(get_user(request))
        return Response(status=HTTP_204_NO_CONTENT)
