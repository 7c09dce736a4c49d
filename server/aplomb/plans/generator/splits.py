"""The order of the sessions within a week."""

from collections import Counter
from collections.abc import Collection

from aplomb.plans.generator.layouts import LAYOUTS
from aplomb.plans.generator.schedule import group_consecutive_offsets
from aplomb.plans.generator.slots import SessionKind, SessionLayout
from aplomb.plans.generator.trainee import Focus

# With fewer sessions, push, pull and legs days would train each pattern only once a week.
MIN_SESSIONS_FOR_SINGLE_PATTERN_DAYS = 5


def create_split(focus: Focus, day_offsets: Collection[int]) -> dict[int, SessionLayout]:
    """Return the session layout for each of day_offsets, in day order."""
    layouts_by_kind = LAYOUTS[focus]
    has_single_pattern_days = (
        "push" in layouts_by_kind and len(day_offsets) >= MIN_SESSIONS_FOR_SINGLE_PATTERN_DAYS
    )
    kinds_by_offset = {
        offset: kind
        for run in group_consecutive_offsets(day_offsets)
        for offset, kind in zip(run, list_session_kinds(len(run), has_single_pattern_days), strict=True)
    }
    split = {}
    kind_counts: Counter[SessionKind] = Counter()
    for offset, kind in sorted(kinds_by_offset.items()):
        layouts = layouts_by_kind[kind]
        split[offset] = layouts[kind_counts[kind] % len(layouts)]
        kind_counts[kind] += 1
    return split


def list_session_kinds(run_length: int, has_single_pattern_days: bool) -> tuple[SessionKind, ...]:
    """Return the session kinds for run_length consecutive days; neighbours share no strength pattern."""
    if run_length == 1:
        return ("full",)
    if has_single_pattern_days and run_length == 3:
        return ("push", "pull", "legs")
    if has_single_pattern_days and run_length == 5:
        return ("push", "pull", "legs", "upper", "lower")
    if has_single_pattern_days and run_length == 6:
        return ("push", "pull", "legs", "push", "pull", "legs")
    return tuple("lower" if index % 2 else "upper" for index in range(run_length))
