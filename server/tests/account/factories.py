import re
from datetime import timedelta

import time_machine
from sqlalchemy import Text, cast, exists, select

from plomada.account.tasks import process_deletion_requests
from plomada.core.database import db, get_current_time
from tests.support.factories import PASSWORD


def request_deletion(api, password=PASSWORD):
    return api.post("/account/deletion", {"password": password})


def run_task_later(task, days):
    db.session.commit()
    with time_machine.travel(get_current_time() + timedelta(days=days)):
        task.delay()
    db.session.expire_all()


def delete_account(api, password=PASSWORD):
    assert request_deletion(api, password).status_code == 202
    run_task_later(process_deletion_requests, days=2)


def find_in_database(*texts):
    """Return the `table.column` names in which any of `texts` occurs, in any letter case."""
    pattern = "|".join(re.escape(str(text)) for text in texts)
    return {
        f"{table.name}.{column.name}"
        for table in db.metadata.sorted_tables
        for column in table.columns
        if db.session.scalar(select(exists().where(cast(column, Text).regexp_match(pattern, "i"))))
    }
