"""Runs against moto's S3 server, which checks neither signatures nor expiry."""

import io
import socket
import uuid
from dataclasses import replace
from urllib.parse import parse_qs, urlsplit

import pytest
import requests
from moto.server import ThreadedMotoServer
from PIL import Image

from plomada.core.s3_storage import S3Settings, S3Storage
from plomada.core.storage import StorageUnavailableError
from plomada.services import get_services
from tests.media.factories import build_photo, request_target


def create_storage(port):
    settings = S3Settings(
        endpoint_url=f"http://127.0.0.1:{port}",
        region="us-east-1",
        bucket=f"test-{uuid.uuid4()}",
        access_key_id="test",
        secret_access_key="test",
    )
    return S3Storage(settings)


@pytest.fixture(scope="module")
def s3_port():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield server.get_host_and_port()[1]
    server.stop()


@pytest.fixture
def storage(s3_port):
    storage = create_storage(s3_port)
    storage.client.create_bucket(Bucket=storage.bucket)
    return storage


def test_stored_object_downloads_unchanged(storage):
    destination = io.BytesIO()

    storage.upload_object("a/file", io.BytesIO(b"content"), "text/plain")
    storage.download_object("a/file", destination)

    assert destination.getvalue() == b"content"


def test_missing_object_has_no_size(storage):
    assert storage.get_object_size("a/missing") is None


def test_upload_url_signs_the_type_and_length_for_one_hour(storage):
    query = parse_qs(urlsplit(storage.create_upload_url("a/file", "image/jpeg", 7)).query)

    assert query["X-Amz-SignedHeaders"] == ["content-length;content-type;host"]
    assert query["X-Amz-Expires"] == ["3600"]


def test_deletion_removes_only_the_keys_under_the_prefix(storage):
    keys = ["users/1/a", "users/1/media/b", "users/10/a"]
    for key in keys:
        storage.upload_object(key, io.BytesIO(b"x"), "text/plain")

    storage.delete_objects("users/1/")

    assert [storage.get_object_size(key) for key in keys] == [None, None, 1]


def test_deletion_of_an_empty_prefix_keeps_other_objects(storage):
    storage.upload_object("users/2/a", io.BytesIO(b"x"), "text/plain")

    storage.delete_objects("users/1/")

    assert storage.get_object_size("users/2/a") == 1


def test_unreachable_server_raises_the_interface_error():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        storage = create_storage(unlistening_socket.getsockname()[1])

        with pytest.raises(StorageUnavailableError):
            storage.get_object_size("a/file")


def test_photo_goes_through_the_signed_urls(app, contractor, storage, monkeypatch):
    monkeypatch.setitem(app.extensions, "services", replace(get_services(), storage=storage))
    upload_id, content = str(uuid.uuid4()), build_photo(size=(64, 48))

    target = request_target(contractor, content, id=upload_id).json
    requests.put(target["url"], content, headers=target["headers"]).raise_for_status()
    media = contractor.post(f"/uploads/{upload_id}/complete").json

    response = requests.get(media["url"])
    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(io.BytesIO(response.content)).size == (64, 48)
