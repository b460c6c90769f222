"""Imports point one way: entry points -> ingest -> services -> models, rules and clients."""

import re

import pytest

from dev.processes import SERVER_DIRECTORY

ENTRY_PACKAGES = {"api", "cli", "jobs"}
FORBIDDEN_IMPORTS = {
    "ingest": ENTRY_PACKAGES,
    "services": {*ENTRY_PACKAGES, "ingest"},
    "clients": {*ENTRY_PACKAGES, "ingest", "services"},
    "schemas": {*ENTRY_PACKAGES, "ingest", "services", "clients"},
    "models": {*ENTRY_PACKAGES, "ingest", "services", "clients", "schemas"},
    "rules": {*ENTRY_PACKAGES, "ingest", "services", "clients", "schemas", "models"},
}


@pytest.mark.parametrize("package", FORBIDDEN_IMPORTS)
def test_package_imports_no_higher_layer(package):
    violations = [
        (path.name, imported_package)
        for path in (SERVER_DIRECTORY / "evenside" / package).rglob("*.py")
        for imported_package in re.findall(r"(?:from|import) evenside\.(\w+)", path.read_text())
        if imported_package in FORBIDDEN_IMPORTS[package]
    ]

    assert violations == []
