from flask import Blueprint

blueprint = Blueprint("dev_inbox", __name__)
