from django.db import models

from trips.models import Trip


class Image(models.Model):
    """An immutable JPEG file, which any number of one trip's blocks can refer to."""

    trip = models.ForeignKey(
        Trip,
        models.SET_NULL,
        null=True,
        related_name="images",
        help_text="Null marks a detached image, whose file is due for deletion.",
    )
    remote_path = models.CharField(max_length=200)
    storage_name = models.CharField(max_length=200)
    byte_count = models.PositiveIntegerField()
    unreferenced_since = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="image_is_unique", fields=["trip", "remote_path"]),
        )
