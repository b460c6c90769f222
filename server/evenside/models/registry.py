"""The complete schema, for migrations and for code that iterates over every table."""

import importlib
import pkgutil

from sqlalchemy import MetaData

from evenside import models
from evenside.models.base import Base


def load_metadata() -> MetaData:
    for module in pkgutil.iter_modules(models.__path__):
        importlib.import_module(f"{models.__name__}.{module.name}")
    return Base.metadata
