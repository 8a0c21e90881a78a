"""Normalises OpenStreetMap `opening_hours` expressions into weekly intervals and dated closures."""

import re
from collections import defaultdict
from datetime import date, datetime, time, timedelta
from functools import lru_cache

from opening_hours import OpeningHours, State, validate
from pydantic import Field

from longtail.schemas import ApiSchema

MINUTES_PER_DAY = 24 * 60
# Closures are listed this far ahead; the periodic catalog refresh moves the window.
HORIZON_DAY_COUNT = 400
ONE_DAY = timedelta(days=1)

TIME_RANGE = r"(\d{1,2}):(\d{2})\s*-\s*(\d{1,2}):(\d{2})"
TIME_RANGE_LIST = re.compile(rf"{TIME_RANGE}(?:\s*,\s*{TIME_RANGE})*(?:\s+open\b)?")
COMMENT = re.compile(r'"[^"]*"')
OVERNIGHT_COMMENT = re.compile(r"overnight (\d+)")
INDEFINITE_TIME = re.compile(r"sunrise|sunset|dawn|dusk|:\d{2}\s*\+", re.IGNORECASE)
WEEKDAY = "(?:Mo|Tu|We|Th|Fr|Sa|Su)"
# Common departures from the syntax in OpenStreetMap, corrected in this order.
SPELLING_CORRECTIONS = [
    (r"\s*[-–]\s*", "-"),
    (r"\b(\d{1,2})\.(\d{2})\b", r"\1:\2"),
    (rf"\b({WEEKDAY})(?:n|es?|d|dnes|u|urs|i|t|tur)(?:day)?\b", r"\1"),
    (r"^(?:open )?(?:daily|every ?day) ", ""),
    (rf", ({WEEKDAY} (?:closed|off))\b", r"; \1"),
    # The library reads `Mo-Th, Su 11:00-23:00` as two rules, the first of them open all day.
    (rf"\b({WEEKDAY}|PH|[a-z]{{3}} \d{{1,2}}), ", r"\1,"),
    (rf"(:\d{{2}}) ({WEEKDAY})\b", r"\1; \2"),
    (r"(-\d{1,2}:\d{2}) (\d{1,2}:\d{2})", r"\1,\2"),
]

Interval = tuple[int, int]


class HoursError(ValueError):
    """The expression is invalid, or is not a weekly schedule with closures."""


class Closure(ApiSchema):
    start_date: date
    end_date: date = Field(description="Last closed date, inclusive.")


class Hours(ApiSchema):
    weekly: list[list[Interval]] = Field(
        description="Monday to Sunday: [open, close] in minutes after that day's local midnight. "
        "A close above 1440 falls on the next day."
    )
    closures: list[Closure] = Field(default=[], description="Dates on which no interval starts.")


def normalize_spelling(expression: str) -> str:
    expression = " ".join(expression.split()).strip(";, ")
    for pattern, replacement in SPELLING_CORRECTIONS:
        expression = re.sub(pattern, replacement, expression, flags=re.IGNORECASE)
    return expression


def clip_overnight_range(match: re.Match[str]) -> str:
    """Rewrite `18:00-02:00` as `18:00-24:00 "overnight 120"`.

    The library lets a rule for the next day, such as `Mo off`, cancel the hours after midnight.
    Venues mean them as part of the evening before, so they are carried in the rule's comment.
    """
    ranges = []
    comment = ""
    for start_hour, start_minute, end_hour, end_minute in re.findall(TIME_RANGE, match[0]):
        start = int(start_hour) * 60 + int(start_minute)
        end = int(end_hour) * 60 + int(end_minute)
        if end <= start:
            end += MINUTES_PER_DAY
        if end > MINUTES_PER_DAY:
            comment = f' "overnight {end - MINUTES_PER_DAY}"'
        hour, minute = divmod(min(end, MINUTES_PER_DAY), 60)
        ranges.append(f"{start_hour}:{start_minute}-{hour:02}:{minute:02}")
    return ",".join(ranges) + comment


def evaluate_intervals(expression: str, dates: list[date]) -> dict[date, list[Interval]]:
    """Return the intervals that start on each open date of the consecutive `dates`."""
    schedule = OpeningHours(TIME_RANGE_LIST.sub(clip_overnight_range, expression))
    window = datetime.combine(dates[0], time()), datetime.combine(dates[-1] + ONE_DAY, time())
    intervals_by_date = defaultdict(list)
    for start, end, state, comment in schedule.intervals(*window):
        if state == State.UNKNOWN:
            raise HoursError(f"{expression!r} has periods of unknown state")
        overnight_match = OVERNIGHT_COMMENT.search(comment)
        while state == State.OPEN and start < end:
            midnight = datetime.combine(start.date(), time())
            start_minute = (start - midnight) // timedelta(minutes=1)
            end_minute = min((end - midnight) // timedelta(minutes=1), MINUTES_PER_DAY)
            if overnight_match and end_minute == MINUTES_PER_DAY:
                end_minute += int(overnight_match[1])
            intervals_by_date[start.date()].append((start_minute, end_minute))
            start = midnight + ONE_DAY
    return dict(intervals_by_date)


def find_closures(
    dates: list[date], open_dates: set[date], weekly: list[list[Interval]]
) -> list[Closure]:
    """Group the dates that are closed against `weekly` into ranges that no open date interrupts."""
    closures: list[Closure] = []
    is_closed = False
    for day in dates:
        if day in open_dates:
            is_closed = False
        elif weekly[day.weekday()] and is_closed:
            closures[-1].end_date = day
        elif weekly[day.weekday()]:
            closures.append(Closure(start_date=day, end_date=day))
            is_closed = True
    return closures


@lru_cache(maxsize=4096)
def normalize_hours(expression: str, today: date) -> Hours:
    """Evaluate `expression` from the day before `today`, whose hours can pass midnight."""
    expression = normalize_spelling(expression)
    if not validate(expression):
        raise HoursError(f"{expression!r} is not valid opening_hours syntax")
    if INDEFINITE_TIME.search(expression):
        raise HoursError(f"{expression!r} needs clock times, not sun events or an open end")
    if COMMENT.search(expression):
        raise HoursError(f"{expression!r} has a comment, whose condition cannot be evaluated")

    dates = [today + timedelta(days=offset) for offset in range(-1, HORIZON_DAY_COUNT)]
    intervals_by_date = evaluate_intervals(expression, dates)
    if not intervals_by_date:
        raise HoursError(f"{expression!r} never opens")
    weekly: list[list[Interval]] = [[] for _ in range(7)]
    for day, intervals in intervals_by_date.items():
        if weekly[day.weekday()] not in ([], intervals):
            raise HoursError(f"{expression!r} differs between weeks, first on {day}")
        weekly[day.weekday()] = intervals
    return Hours(weekly=weekly, closures=find_closures(dates, set(intervals_by_date), weekly))


def find_hours(expression: str | None, today: date) -> Hours | None:
    """Return None for unknown hours, which includes an expression whose dates have all passed."""
    try:
        return normalize_hours(expression, today) if expression else None
    except HoursError:
        return None
