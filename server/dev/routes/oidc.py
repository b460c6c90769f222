from flask import Blueprint

blueprint = Blueprint("dev_oidc", __name__)
