from datetime import timedelta

from evenside.jobs.job import Job
from evenside.services.availability_scores import recompute_all_availability

JOBS = (Job("availability", timedelta(minutes=5), recompute_all_availability),)
