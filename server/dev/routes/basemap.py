from flask import Blueprint

blueprint = Blueprint("dev_basemap", __name__)
