from datetime import timedelta

from evenside.jobs.job import Job
from evenside.services.expired_credentials import delete_expired_credentials

JOBS = (Job("prune-credentials", timedelta(hours=1), delete_expired_credentials),)
