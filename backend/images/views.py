from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user_id
from common.openapi import describe_errors
from images.serializers import UploadResponseSerializer
from images.services import read_image, store_image

JPEG_MEDIA_TYPE = "image/jpeg"


class ImageUploadView(APIView):
    @extend_schema(
        operation_id="uploadImage",
        request={JPEG_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses={200: UploadResponseSerializer, **describe_errors(400, 401, 404, 413)},
    )
    def put(self, request: Request, trip_id: UUID, block_id: UUID) -> Response:
        """Store a JPEG. The block need not exist yet, and any block of the trip may use it."""
        remote_path = store_image(
            user_id=get_user_id(request), trip_id=trip_id, stream=request.stream
        )
        return Response(UploadResponseSerializer({"remote_path": remote_path}).data)


class ImageView(APIView):
    @extend_schema(
        operation_id="downloadImage",
        responses={(200, JPEG_MEDIA_TYPE): OpenApiTypes.BINARY, **describe_errors(401, 404)},
    )
    def get(self, request: Request, trip_id: UUID, digest: str) -> HttpResponse:
        """Return the image at a block's `remotePath`."""
        content = read_image(user_id=get_user_id(request), trip_id=trip_id, digest=digest)
        return HttpResponse(content, JPEG_MEDIA_TYPE, headers={"Content-Length": len(content)})
