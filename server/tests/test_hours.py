from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from longtail.hours import Closure, HoursError, normalize_hours

TODAY = date(2027, 1, 13)
MONDAY, FRIDAY, SUNDAY = 0, 4, 6


def get_weekly(expression):
    return normalize_hours(expression, TODAY).weekly


def test_hours_after_midnight_survive_a_closed_next_day():
    weekly = get_weekly("Su 18:00-02:00; Mo off")

    assert (weekly[SUNDAY], weekly[MONDAY]) == ([(1080, 1560)], [])


def test_each_rule_keeps_its_own_closing_time_after_midnight():
    weekly = get_weekly("Mo-Th 18:00-01:00; Fr-Su 11:00-14:00,18:00-03:00")

    assert (weekly[MONDAY], weekly[FRIDAY]) == ([(1080, 1500)], [(660, 840), (1080, 1620)])


def test_split_hours_give_two_intervals():
    assert get_weekly("11:00-14:00,17:00-22:00")[MONDAY] == [(660, 840), (1020, 1320)]


def test_day_off_has_no_interval():
    assert get_weekly("Mo-Sa 08:00-20:00; Su off") == [[(480, 1200)]] * 6 + [[]]


@pytest.mark.parametrize("expression", ["24/7", "Mo-Su 00:00-24:00", "00:00-00:00"])
def test_always_open_covers_each_whole_day(expression):
    assert get_weekly(expression) == [[(0, 1440)]] * 7


def test_dated_closure_spans_the_weekends_inside_it():
    hours = normalize_hours("Mo-Fr 09:00-20:00; 2027 Jan 07-2027 Feb 26 off", TODAY)

    assert hours.closures == [Closure(start_date=date(2027, 1, 12), end_date=date(2027, 2, 26))]


@pytest.mark.parametrize(
    "expression", ["mo-fr 9:00-17:00", " Mo-Fr  09:00 - 17:00; ", "Mo–Fr 09:00–17:00"]
)
def test_spelling_does_not_change_the_result(expression):
    assert get_weekly(expression) == get_weekly("Mo-Fr 09:00-17:00")


@pytest.mark.parametrize(
    "expression",
    [
        "",
        "most days",
        "off",
        "sunrise-sunset",
        "18:00+",
        '09:00-17:00 "by appointment"',
        "Nov-Apr 09:00-18:00; May-Oct 10:00-16:00",
    ],
)
def test_expression_without_a_weekly_schedule_is_rejected(expression):
    with pytest.raises(HoursError):
        normalize_hours(expression, TODAY)


@settings(derandomize=True, max_examples=50, deadline=None)
@given(start=st.integers(1, 1439), duration=st.integers(1, 1439))
def test_daily_range_keeps_its_start_and_duration(start, duration):
    times = [f"{minute // 60 % 24:02}:{minute % 60:02}" for minute in (start, start + duration)]

    assert get_weekly("-".join(times)) == [[(start, start + duration)]] * 7


@pytest.mark.parametrize(
    ("spelling", "expression"),
    [
        ("08.00-16.00", "08:00-16:00"),
        ("Mon- Sun 12:00 - 23:30", "Mo-Su 12:00-23:30"),
        ("Open Daily 11:00-20:00", "11:00-20:00"),
        ("07:30-18:00, Wednesday closed", "07:30-18:00; We off"),
        (
            "Mon-Fri 17.00-22.00 Sat 11.00-15.00 17.00-22.00",
            "Mo-Fr 17:00-22:00; Sa 11:00-15:00,17:00-22:00",
        ),
    ],
)
def test_common_misspelling_is_understood(spelling, expression):
    assert get_weekly(spelling) == get_weekly(expression)


def test_space_in_a_weekday_list_does_not_open_the_first_days_all_day():
    assert get_weekly("Mo-Th, Su 11:00-23:00") == get_weekly("Mo-Th,Su 11:00-23:00")


def test_space_in_a_date_list_keeps_both_closures():
    hours = normalize_hours("09:00-17:00; 2027 Feb 02, 2027 Feb 17 off", TODAY)

    assert [closure.start_date.day for closure in hours.closures] == [2, 17]
