"""Object storage on the local disk, served with signed URLs as S3 would."""

import mimetypes
import shutil
from http import HTTPStatus
from pathlib import Path
from typing import IO, Any

from flask import Blueprint, Response, abort, has_request_context, request, send_file
from itsdangerous import BadSignature, URLSafeTimedSerializer

from dev.settings import DevSettings

URL_LIFETIME_SECONDS = 3600


class DiskStorage:
    def __init__(self, settings: DevSettings) -> None:
        self.directory = settings.storage_directory
        self.api_url = settings.api_url
        self.serializer = URLSafeTimedSerializer(settings.secret_key.get_secret_value())

    def _sign_url(self, grant: dict[str, Any]) -> str:
        # The request's own host is the one that an emulator or a phone can reach.
        origin = request.host_url.rstrip("/") if has_request_context() else self.api_url
        return f"{origin}/dev/storage/{self.serializer.dumps(grant)}"

    def _verify_grant(self, token: str) -> dict[str, Any]:
        try:
            grant: dict[str, Any] = self.serializer.loads(token, max_age=URL_LIFETIME_SECONDS)
        except BadSignature:
            abort(HTTPStatus.FORBIDDEN)
        if grant["method"] != request.method.replace("HEAD", "GET"):
            abort(HTTPStatus.FORBIDDEN)
        return grant

    def _get_path(self, key: str) -> Path:
        return self.directory / key

    def create_upload_url(self, key: str, content_type: str, size: int) -> str:
        return self._sign_url({"method": "PUT", "key": key, "type": content_type, "size": size})

    def create_download_url(self, key: str) -> str:
        return self._sign_url({"method": "GET", "key": key})

    def get_object_size(self, key: str) -> int | None:
        path = self._get_path(key)
        return path.stat().st_size if path.exists() else None

    def download_object(self, key: str, destination: IO[bytes]) -> None:
        with self._get_path(key).open("rb") as source:
            shutil.copyfileobj(source, destination)

    def upload_object(self, key: str, source: IO[bytes], content_type: str) -> None:
        path = self._get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as destination:
            shutil.copyfileobj(source, destination)

    def delete_objects(self, prefix: str) -> None:
        for path in list(self._get_path(prefix).parent.rglob("*")):
            if path.is_file() and path.relative_to(self.directory).as_posix().startswith(prefix):
                path.unlink()

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("storage", __name__)

        @blueprint.get("/dev/storage/<token>")
        def get_object(token: str) -> Response:
            key = self._verify_grant(token)["key"]
            if self.get_object_size(key) is None:
                abort(HTTPStatus.NOT_FOUND)
            content_type = mimetypes.guess_type(key)[0] or "application/octet-stream"
            return send_file(self._get_path(key), content_type)

        @blueprint.put("/dev/storage/<token>")
        def put_object(token: str) -> str:
            grant = self._verify_grant(token)
            if (request.content_type, request.content_length) != (grant["type"], grant["size"]):
                abort(HTTPStatus.FORBIDDEN)
            request.max_content_length = grant["size"]
            self.upload_object(grant["key"], request.stream, grant["type"])
            return ""

        return blueprint
