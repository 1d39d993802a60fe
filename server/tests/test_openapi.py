from phasewell_server.openapi import DOCUMENT_PATH, render_document
from tests.api_client import OPENAPI_DOCUMENT


def test_committed_document_is_current():
    committed_document = DOCUMENT_PATH.read_text(encoding="utf-8")

    assert committed_document == render_document(), "Run `npm run generate:api`."


def test_document_covers_every_route(app):
    routes = {
        (method.lower(), rule.rule.replace("<", "{").replace(">", "}"))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    documented_routes = {
        (method, path)
        for path, path_item in OPENAPI_DOCUMENT["paths"].items()
        for method in path_item.keys() - {"parameters"}
    }

    assert documented_routes == routes
