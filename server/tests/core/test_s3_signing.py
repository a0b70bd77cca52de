import pytest
import time_machine

from plomada.core.s3_storage import URL_LIFETIME_SECONDS, S3Settings, S3Storage


@pytest.mark.parametrize("key", ["users/1/media/2/photo.jpg", "a b/baño+1~(2)&%.pdf"])
@pytest.mark.parametrize(
    "endpoint_url",
    [
        "http://127.0.0.1:9000",
        "https://storage.plomada.example",
        "https://Storage.plomada.example:443/prefix/",
    ],
)
@time_machine.travel("2027-01-31 23:59:59 +0000", tick=False)
def test_download_url_equals_the_one_that_boto3_signs(endpoint_url, key):
    settings = S3Settings(
        endpoint_url=endpoint_url,
        region="eu-south-2",
        bucket="plomada",
        access_key_id="access+key",
        secret_access_key="secret/key",
    )
    storage = S3Storage(settings)
    expected_url = storage.client.generate_presigned_url(
        "get_object", {"Bucket": "plomada", "Key": key}, URL_LIFETIME_SECONDS
    )

    assert storage.create_download_url(key) == expected_url
