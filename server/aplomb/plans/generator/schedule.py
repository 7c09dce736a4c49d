"""Dates and weekdays. Weekday 0 is Sunday, as in the API."""

from collections.abc import Collection
from datetime import date, timedelta
from itertools import combinations, pairwise

DAYS_PER_WEEK = 7
WEEKS_BY_HORIZON_MONTHS = {3: 13, 6: 26, 9: 39, 12: 52}


def get_weekday(day: date) -> int:
    return day.isoweekday() % DAYS_PER_WEEK


def get_week_index(start_date: date, day: date) -> int:
    """Return the index of the 7-day block that contains day; negative before start_date."""
    return (day - start_date).days // DAYS_PER_WEEK


def find_start_date(earliest_date: date, weekdays: Collection[int]) -> date:
    """Return the first date on or after earliest_date that falls on one of weekdays."""
    day_count = min((weekday - get_weekday(earliest_date)) % DAYS_PER_WEEK for weekday in weekdays)
    return earliest_date + timedelta(days=day_count)


def select_day_offsets(start_date: date, weekdays: Collection[int], session_count: int) -> tuple[int, ...]:
    """Return the best-spaced training days of a plan week as offsets from start_date, including 0."""
    available_offsets = sorted((weekday - get_weekday(start_date)) % DAYS_PER_WEEK for weekday in weekdays)
    candidates = [(0, *others) for others in combinations(available_offsets[1:], session_count - 1)]

    def score_spacing(offsets: tuple[int, ...]) -> tuple[int, int]:
        squared_gaps = sum((later - earlier) ** 2 for earlier, later in pairwise((*offsets, DAYS_PER_WEEK)))
        return squared_gaps, max(len(run) for run in group_consecutive_offsets(offsets))

    return min(candidates, key=score_spacing)


def group_consecutive_offsets(offsets: Collection[int]) -> list[list[int]]:
    """Group offsets into runs of consecutive days. Offset 6 is followed by offset 0 of the next week."""
    runs = [[offset] for offset in sorted(offsets) if (offset - 1) % DAYS_PER_WEEK not in offsets]
    for run in runs:
        while (next_offset := (run[-1] + 1) % DAYS_PER_WEEK) in offsets:
            run.append(next_offset)
    return runs
