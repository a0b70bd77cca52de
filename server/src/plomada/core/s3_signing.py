"""Signature Version 4 for download URLs.

A list signs two URLs for each photo, and boto3 resolves its endpoint rules again for each URL.
"""

import hashlib
import hmac
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime
from functools import lru_cache
from urllib.parse import quote, urlsplit

ALGORITHM = "AWS4-HMAC-SHA256"
DEFAULT_PORTS = {"http": 80, "https": 443}


@dataclass(frozen=True)
class DownloadUrlSigner:
    """`bucket_url` is the URL of an object without its key, so it ends with a slash."""

    bucket_url: str
    region: str
    access_key_id: str
    secret_access_key: str = field(repr=False)
    lifetime_seconds: int

    def sign_url(self, key: str) -> str:
        return _create_signing_function(self, int(time.time()))(key)


@lru_cache(maxsize=1)
def _create_signing_function(signer: DownloadUrlSigner, unix_time: int) -> Callable[[str], str]:
    """Compute once what the URLs of one second share: everything but the object's key."""
    bucket = urlsplit(signer.bucket_url)
    host = bucket.netloc.lower().removesuffix(f":{DEFAULT_PORTS[bucket.scheme]}")
    timestamp = datetime.fromtimestamp(unix_time, UTC).strftime("%Y%m%dT%H%M%SZ")
    scope = f"{timestamp[:8]}/{signer.region}/s3/aws4_request"
    credential = quote(f"{signer.access_key_id}/{scope}", safe="")
    query = (
        f"X-Amz-Algorithm={ALGORITHM}&X-Amz-Credential={credential}&X-Amz-Date={timestamp}"
        f"&X-Amz-Expires={signer.lifetime_seconds}&X-Amz-SignedHeaders=host"
    )
    signing_key = f"AWS4{signer.secret_access_key}".encode()
    for part in scope.split("/"):
        signing_key = hmac.digest(signing_key, part.encode(), "sha256")

    def sign_url(key: str) -> str:
        encoded_key = quote(key)
        request = f"GET\n{bucket.path}{encoded_key}\n{query}\nhost:{host}\n\nhost\nUNSIGNED-PAYLOAD"
        request_hash = hashlib.sha256(request.encode()).hexdigest()
        message = f"{ALGORITHM}\n{timestamp}\n{scope}\n{request_hash}"
        signature = hmac.digest(signing_key, message.encode(), "sha256").hex()
        return f"{signer.bucket_url}{encoded_key}?{query}&X-Amz-Signature={signature}"

    return sign_url
