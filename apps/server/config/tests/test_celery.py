from config.celery import PERIODIC_TASKS, TASK_QUEUES, app


def test_every_routed_or_periodic_task_exists():
    unknown_names = {*PERIODIC_TASKS, *TASK_QUEUES} - set(app.tasks)

    assert unknown_names == set()
