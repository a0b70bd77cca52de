import ast
from pathlib import Path

import plomada


def list_imported_packages(path):
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.Import):
            yield from (alias.name.split(".")[0] for alias in node.names)
        elif isinstance(node, ast.ImportFrom) and node.module:
            yield node.module.split(".")[0]


def test_source_imports_no_development_package():
    paths = Path(plomada.__file__).parent.rglob("*.py")
    packages = {package for path in paths for package in list_imported_packages(path)}

    assert "flask" in packages
    assert packages.isdisjoint({"dev", "tests", "benchmarks"})
