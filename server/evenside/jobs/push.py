from datetime import timedelta

from evenside.jobs.job import Job
from evenside.services.alerts import delete_old_alerts
from evenside.services.push_deliveries import dispatch_due_deliveries
from evenside.services.push_tokens import delete_idle_tokens

JOBS = (
    Job("push", timedelta(seconds=2), dispatch_due_deliveries),
    Job("prune-alerts", timedelta(hours=1), delete_old_alerts),
    Job("prune-push-tokens", timedelta(days=1), delete_idle_tokens),
)
