import json
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def load_vectors(file_name):
    path = SERVER_DIRECTORY.parent / "test-vectors" / file_name
    return json.loads(path.read_text(encoding="utf-8"))
