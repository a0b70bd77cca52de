"""`ObjectStorage` on a private bucket of any S3-compatible server."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import IO
from urllib.parse import quote

import boto3
from botocore.auth import S3SigV4QueryAuth
from botocore.awsrequest import AWSRequest
from botocore.config import Config
from botocore.credentials import Credentials
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr
from pydantic_settings import BaseSettings

from plomada.core.storage import StorageUnavailableError

URL_LIFETIME_SECONDS = 3600

CLIENT_CONFIG = Config(
    # Signature version 4 also signs the length of an upload.
    signature_version="s3v4",
    # Not every S3-compatible server accepts the checksums that boto3 adds by default.
    request_checksum_calculation="when_required",
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
)


class S3Settings(BaseSettings):
    """Read from `S3_BUCKET` and so on. Phones must be able to reach `endpoint_url`."""

    model_config = {"env_prefix": "S3_", "hide_input_in_errors": True}

    endpoint_url: str
    region: str
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise StorageUnavailableError(str(error)) from error


class S3Storage:
    def __init__(self, settings: S3Settings) -> None:
        self.bucket = settings.bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.endpoint_url,
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )
        # boto3 decides whether the bucket's name goes in the host or in the path.
        self.bucket_url = self._sign_url("get_object", Key="key").partition("key?")[0]
        credentials = Credentials(
            settings.access_key_id, settings.secret_access_key.get_secret_value()
        )
        self.download_signer = S3SigV4QueryAuth(
            credentials, "s3", settings.region, URL_LIFETIME_SECONDS
        )

    def _sign_url(self, operation: str, **parameters: str | int) -> str:
        return self.client.generate_presigned_url(
            operation, {"Bucket": self.bucket, **parameters}, URL_LIFETIME_SECONDS
        )

    def create_upload_url(self, key: str, content_type: str, size: int) -> str:
        return self._sign_url("put_object", Key=key, ContentType=content_type, ContentLength=size)

    def create_download_url(self, key: str) -> str:
        # A list signs two URLs for each photo, and the client would resolve its endpoint for each.
        request = AWSRequest("GET", self.bucket_url + quote(key))
        self.download_signer.add_auth(request)
        return str(request.url)

    @_translate_errors()
    def get_object_size(self, key: str) -> int | None:
        try:
            return self.client.head_object(Bucket=self.bucket, Key=key)["ContentLength"]
        except ClientError as error:
            if error.response["ResponseMetadata"]["HTTPStatusCode"] == HTTPStatus.NOT_FOUND:
                return None
            raise

    @_translate_errors()
    def download_object(self, key: str, destination: IO[bytes]) -> None:
        body = self.client.get_object(Bucket=self.bucket, Key=key)["Body"]
        destination.writelines(body.iter_chunks(chunk_size=1024 * 1024))

    @_translate_errors()
    def upload_object(self, key: str, source: IO[bytes], content_type: str) -> None:
        self.client.put_object(Bucket=self.bucket, Key=key, Body=source, ContentType=content_type)

    @_translate_errors()
    def delete_objects(self, prefix: str) -> None:
        # A page holds at most 1,000 keys, which is also the limit of one deletion.
        paginator = self.client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self.bucket, Prefix=prefix):
            if "Contents" not in page:
                continue
            result = self.client.delete_objects(
                Bucket=self.bucket,
                Delete={"Objects": [{"Key": item["Key"]} for item in page["Contents"]]},
            )
            if errors := result.get("Errors"):
                raise StorageUnavailableError(f"Deletion under {prefix} failed: {errors[0]}")
