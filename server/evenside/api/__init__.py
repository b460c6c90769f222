"""One blueprint per resource: authenticate, validate, call a service."""
