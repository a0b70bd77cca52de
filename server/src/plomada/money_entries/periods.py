"""Reporting periods, as inclusive ranges of calendar dates."""

from datetime import date, timedelta
from enum import StrEnum
from typing import Self

from flask_babel import gettext as _
from pydantic import model_validator

from plomada.core.fields import CalendarDate
from plomada.core.schemas import RequestSchema, ResponseSchema


class PeriodName(StrEnum):
    THIS_MONTH = "this_month"
    LAST_MONTH = "last_month"
    THIS_QUARTER = "this_quarter"
    LAST_QUARTER = "last_quarter"
    THIS_YEAR = "this_year"
    LAST_YEAR = "last_year"
    CUSTOM = "custom"


# The length of each calendar period in months, and its offset from the current one.
CALENDAR_PERIODS = {
    PeriodName.THIS_MONTH: (1, 0),
    PeriodName.LAST_MONTH: (1, -1),
    PeriodName.THIS_QUARTER: (3, 0),
    PeriodName.LAST_QUARTER: (3, -1),
    PeriodName.THIS_YEAR: (12, 0),
    PeriodName.LAST_YEAR: (12, -1),
}


class DateRange(ResponseSchema):
    start_date: date
    end_date: date


def get_month_start(day: date, month_offset: int = 0) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


def get_month_range(start_date: date, month_count: int) -> DateRange:
    end_date = get_month_start(start_date, month_count) - timedelta(days=1)
    return DateRange(start_date=start_date, end_date=end_date)


class PeriodRequest(RequestSchema):
    """`startDate` and `endDate` are required for the `custom` period and refused otherwise."""

    period: PeriodName = PeriodName.THIS_MONTH
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        if self.period is not PeriodName.CUSTOM:
            if self.start_date or self.end_date:
                raise ValueError(_("Only a custom period takes dates."))
        elif self.start_date is None or self.end_date is None:
            raise ValueError(_("Choose the first and the last day of the period."))
        elif self.end_date < self.start_date:
            raise ValueError(_("The end date cannot be before the start date."))
        return self

    def resolve_range(self, today: date) -> DateRange:
        if self.start_date and self.end_date:
            return DateRange(start_date=self.start_date, end_date=self.end_date)
        month_count, period_offset = CALENDAR_PERIODS[self.period]
        month_offset = period_offset * month_count - (today.month - 1) % month_count
        return get_month_range(get_month_start(today, month_offset), month_count)
