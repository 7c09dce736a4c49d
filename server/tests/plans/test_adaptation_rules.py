"""The default trainee starts at push-ups, 3 sets of 8."""

from uuid import uuid4

import pytest

from aplomb.plans.generator.program import generate_weeks
from aplomb.plans.records import list_adaptations
from tests.plans.trainees import (
    MONDAY,
    create_logged_item,
    create_trainee,
    describe_prescription,
    find_item,
    list_items,
)

NO_LOG = ()
# From archer push-ups, these weeks add a set, complete the range and rotate to diamond push-ups.
WEEKS_TO_FIRST_VARIATION = [(15, 15, 15), *[(12, 12, 12, 12)] * 5]


def adapt_weeks(*weekly_amounts, progression_id="horizontal-push", **trainee_fields):
    """Log one session of the progression in each week, and return the weeks from the next one on."""
    trainee = create_trainee(**trainee_fields)
    logged_items = []
    weeks = generate_weeks(trainee, MONDAY, 13)
    for week_index, amounts in enumerate(weekly_amounts):
        if amounts:
            logged_items.append(
                create_logged_item(find_item(weeks[week_index], progression_id), week_index, amounts)
            )
        weeks = generate_weeks(trainee, MONDAY, 13, logged_items, week_index + 1)
    return weeks[len(weekly_amounts) :]


def adapt_week_2(*attempts):
    """Each attempt is the amounts and other fields of a logged push-up item in week 1."""
    trainee = create_trainee()
    item = find_item(generate_weeks(trainee, MONDAY, 1)[0], "horizontal-push")
    logged_items = [create_logged_item(item, 0, **attempt) for attempt in attempts]
    return generate_weeks(trainee, MONDAY, 2, logged_items, 1)[1]


@pytest.mark.parametrize("focus", ["mass", "definition", "skills", "mobility"])
def test_meeting_every_target_leaves_the_plan_unchanged(focus):
    trainee = create_trainee(focus=focus, equipment=["bar", "rings"])
    weeks = generate_weeks(trainee, MONDAY, 52)
    logged_items = [
        create_logged_item(item, week_index, [item.target] * item.sets)
        for week_index, week in enumerate(weeks)
        for item in list_items(week)
    ]

    assert generate_weeks(trainee, MONDAY, 52, logged_items, 51) == weeks


def test_week_under_80_percent_repeats():
    assert describe_prescription(adapt_weeks((7, 6, 6))[0]) == ("push-up", 3, 8)


def test_week_at_exactly_80_percent_progresses():
    assert describe_prescription(adapt_weeks((8, 8, 8), (9, 9, 9), (8, 8, 8))[0]) == ("push-up", 3, 11)


def test_unfinished_sets_count_as_zero():
    assert describe_prescription(adapt_weeks((8, 8))[0]) == ("push-up", 3, 8)


def test_progression_resumes_after_a_repeated_week():
    assert describe_prescription(adapt_weeks((5, 5, 5))[1]) == ("push-up", 3, 9)


def test_two_consecutive_weeks_under_80_percent_lower_the_difficulty():
    assert describe_prescription(adapt_weeks((5, 5, 5), (5, 5, 5))[0]) == ("knee-push-up", 3, 8)


def test_lowered_exercise_gets_two_weeks_before_it_is_lowered_again():
    assert describe_prescription(adapt_weeks((5, 5, 5), (5, 5, 5), (5, 5, 5))[0]) == ("knee-push-up", 3, 8)


def test_weeks_under_80_percent_around_an_unlogged_week_do_not_lower():
    assert describe_prescription(adapt_weeks((5, 5, 5), NO_LOG, (5, 5, 5))[0]) == ("push-up", 3, 8)


def test_easiest_exercise_repeats_instead_of_lowering():
    weeks = adapt_weeks((2, 2, 2), (2, 2, 2), activity_level=1)

    assert describe_prescription(weeks[0]) == ("wall-push-up", 3, 8)


def test_unlogged_weeks_repeat_and_never_lower():
    assert describe_prescription(adapt_weeks((8, 8, 8), NO_LOG, NO_LOG, NO_LOG)[0]) == ("push-up", 3, 9)


def test_every_set_3_reps_over_the_range_raises_the_difficulty():
    assert describe_prescription(adapt_weeks((15, 15, 15))[0]) == ("decline-push-up", 3, 8)


def test_one_set_short_of_3_reps_over_the_range_does_not_raise():
    assert describe_prescription(adapt_weeks((20, 20, 14))[0]) == ("push-up", 3, 9)


def test_a_single_long_set_does_not_raise():
    assert describe_prescription(adapt_weeks((25,))[0]) == ("push-up", 3, 9)


def test_hold_3_increments_over_the_range_raises_the_difficulty():
    weeks = adapt_weeks((55, 55, 55), progression_id="core-stability")

    assert describe_prescription(weeks[0], "core-stability") == ("hollow-hold", 3, 20)


def test_exceeding_the_hardest_exercise_with_its_added_set_progresses_as_usual():
    weeks = adapt_weeks((15, 15, 15), (15, 15, 15, 15), max_push_ups=60)

    assert describe_prescription(weeks[0]) == ("archer-push-up", 4, 9)


def test_exceeding_a_variation_returns_to_the_hardest_exercise():
    weeks = adapt_weeks(*WEEKS_TO_FIRST_VARIATION, (15, 15, 15, 15), max_push_ups=60)

    assert describe_prescription(weeks[0]) == ("archer-push-up", 4, 8)


def test_lowering_a_variation_gives_an_exercise_easier_than_the_variation():
    weeks = adapt_weeks(*WEEKS_TO_FIRST_VARIATION, (5,), (5,), max_push_ups=60)

    assert describe_prescription(weeks[0]) == ("decline-push-up", 3, 8)


def test_swapped_sets_count_as_training_but_never_raise():
    week = adapt_week_2({"amounts": (20, 20, 20), "is_swapped": True})

    assert describe_prescription(week) == ("push-up", 3, 9)


def test_redone_session_replaces_the_abandoned_attempt():
    day_id = uuid4()

    week = adapt_week_2(
        {"amounts": (8, 8, 8), "plan_day_id": day_id}, {"amounts": (4,), "plan_day_id": day_id}
    )

    assert describe_prescription(week) == ("push-up", 3, 9)


@pytest.mark.parametrize(
    ("weekly_amounts", "max_push_ups", "expected_adaptation"),
    [
        ([(5, 5, 5)], 12, ("repeated", "push-up", "push-up")),
        ([(5, 5, 5), (5, 5, 5)], 12, ("lowered", "push-up", "knee-push-up")),
        ([(15, 15, 15)], 12, ("raised", "push-up", "decline-push-up")),
        ([(15, 15, 15)], 60, ("setAdded", "archer-push-up", "archer-push-up")),
    ],
)
def test_adaptation_names_the_change_and_its_exercises(weekly_amounts, max_push_ups, expected_adaptation):
    weeks = adapt_weeks(*weekly_amounts, max_push_ups=max_push_ups)

    [adaptation] = [entry for entry in list_adaptations(weeks, 0) if entry.kind != "skipped"]

    assert (adaptation.kind, adaptation.exercise_id, adaptation.next_exercise_id) == expected_adaptation


def test_unlogged_week_is_one_adaptation():
    weeks = generate_weeks(create_trainee(), MONDAY, 2, [], 1)

    assert [adaptation.kind for adaptation in list_adaptations(weeks, 1)] == ["weekRepeated"]
