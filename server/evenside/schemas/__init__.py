"""Pydantic request and response models, the source of openapi.json."""
