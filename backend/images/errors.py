from rest_framework import status

from common.errors import ApiError


class InvalidImageError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_image"
    default_detail = "This image couldn't be read. Choose it again."


class ImageNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "image_not_found"
    default_detail = "This image is no longer available."


class ImageLimitError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "image_limit_reached"
    default_detail = "A trip can have at most 1 GB of images."
