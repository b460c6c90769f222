"""Writes server/openapi.json: python -m dev.openapi"""

import json

from dev.app import build_dependencies
from dev.settings import REPOSITORY_ROOT, DevelopmentSettings
from evenside.app import create_app
from evenside.clock import get_system_time

if __name__ == "__main__":
    settings = DevelopmentSettings(feed_source="live")
    app = create_app(settings, build_dependencies(settings, get_system_time))
    document = json.dumps(app.spec, indent=2, ensure_ascii=False)
    (REPOSITORY_ROOT / "server" / "openapi.json").write_text(document + "\n", encoding="utf-8")
