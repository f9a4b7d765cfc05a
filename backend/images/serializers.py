from rest_framework import serializers


class UploadResponseSerializer(serializers.Serializer):
    remotePath = serializers.CharField(source="remote_path")
