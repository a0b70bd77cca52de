import json
import logging

from plomada.production.logs import JsonFormatter

EMAIL = "elena@plomada.example"


def format_record(message, arguments=(), exception=None):
    exc_info = exception and (type(exception), exception, None)
    record = logging.LogRecord("test", logging.ERROR, "", 0, message, arguments, exc_info)
    return JsonFormatter().format(record)


def test_exception_is_logged_by_type_alone():
    line = format_record("Failed", exception=ValueError(EMAIL))

    assert json.loads(line)["exception"] == "ValueError"
    assert EMAIL not in line


def test_task_failure_is_logged_by_type_alone():
    line = format_record("Task raised %(exc)s", ({"exc": repr(OSError(EMAIL))},))

    assert json.loads(line)["message"] == "Task raised OSError"
