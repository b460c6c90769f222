from evenside.jobs.job import Job

JOBS: tuple[Job, ...] = ()
