from aplomb.scheduler import Job

JOBS: tuple[Job, ...] = ()
