import json
from pathlib import Path

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
