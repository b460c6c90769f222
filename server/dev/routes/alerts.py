from flask import Blueprint

blueprint = Blueprint("dev_alerts", __name__)
