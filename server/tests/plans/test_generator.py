import json
from typing import get_args

import pytest

from aplomb.plans.generator.catalog import EXERCISES, PROGRESSIONS
from aplomb.plans.generator.layouts import LAYOUTS
from aplomb.plans.generator.schedule import select_day_offsets
from aplomb.plans.generator.sessions import WARM_UP_TARGETS
from aplomb.plans.generator.slots import SessionName
from aplomb.plans.generator.steps import FOCUSES_BY_EXERCISE_ID, PREPARATORY_EXERCISE_IDS, PREREQUISITE_IDS
from aplomb.plans.generator.targets import HEAVY_EXERCISE_IDS, REPS_BY_EXERCISE_ID
from aplomb_dev.settings import REPOSITORY_DIRECTORY
from tests.plans.trainees import MONDAY, describe_prescription, find_item, generate_year, list_items


def find_first_week_index(weeks, exercise_id):
    return next(index for index, week in enumerate(weeks) if EXERCISES[exercise_id] in list_exercises(week))


def list_exercises(week):
    return [item.exercise for item in list_items(week)]


@pytest.mark.parametrize(
    ("weekdays", "session_count", "expected_offsets"),
    [
        (range(7), 2, (0, 3)),
        (range(7), 3, (0, 2, 4)),
        ([1, 2, 3, 4, 5], 3, (0, 2, 4)),
        ([1, 2, 6], 2, (0, 5)),
        (range(7), 5, (0, 1, 2, 4, 5)),
    ],
)
def test_surplus_weekdays_give_the_best_spaced_subset(weekdays, session_count, expected_offsets):
    assert select_day_offsets(MONDAY, weekdays, session_count) == expected_offsets


@pytest.mark.parametrize(
    ("weekdays", "expected_names"),
    [
        ([1, 4], ["fullBodyA", "fullBodyB"]),
        ([1, 0], ["lowerBodyA", "upperBodyA"]),
        ([1, 3, 5], ["fullBodyA", "fullBodyB", "fullBodyC"]),
        ([1, 2, 4, 5], ["upperBodyA", "lowerBodyA", "upperBodyB", "lowerBodyB"]),
        ([1, 2, 3, 4, 5], ["push", "pull", "legs", "upperBodyA", "lowerBodyA"]),
        ([1, 2, 3, 4, 5, 6], ["push", "pull", "legs", "push", "pull", "legs"]),
    ],
)
def test_split_follows_the_runs_of_consecutive_days(weekdays, expected_names):
    week = generate_year(weekdays=weekdays)[0]

    assert [session.name_key for session in week.sessions.values()] == expected_names


@pytest.mark.parametrize("weekdays", [[1, 4], [1, 2, 3], [1, 3, 5], [1, 2, 4, 5], [1, 2, 3, 4, 5, 6]])
def test_mass_has_more_weekly_sets_than_definition_and_skills(weekdays):
    def count_sets(focus):
        return sum(item.sets for item in list_items(generate_year(focus=focus, weekdays=weekdays)[0]))

    assert count_sets("mass") > max(count_sets("definition"), count_sets("skills"))


def test_reps_rise_weekly_to_the_top_of_the_range_then_the_exercise_gets_harder():
    weeks = generate_year()

    assert [describe_prescription(week) for week in weeks[:6]] == [
        ("push-up", 3, 8),
        ("push-up", 3, 9),
        ("push-up", 3, 10),
        ("push-up", 3, 11),
        ("push-up", 3, 12),
        ("decline-push-up", 3, 8),
    ]


def test_holds_progress_in_seconds():
    weeks = generate_year(focus="mobility")

    assert [find_item(week, "hip-mobility").target for week in weeks[:8]] == [30, 35, 40, 45, 50, 55, 60, 30]


def test_hardest_exercise_adds_a_set_then_rotates_variations():
    weeks = generate_year(max_push_ups=60)

    assert [describe_prescription(weeks[index]) for index in (4, 5, 10, 13, 16)] == [
        ("archer-push-up", 3, 12),
        ("archer-push-up", 4, 8),
        ("diamond-push-up", 4, 10),
        ("decline-push-up", 4, 10),
        ("archer-push-up", 4, 8),
    ]


@pytest.mark.parametrize(
    ("activity_level", "expected_id"),
    [
        (1, "wall-push-up"),
        (2, "incline-push-up"),
        (3, "push-up"),
        (4, "decline-push-up"),
        (5, "diamond-push-up"),
    ],
)
def test_activity_level_sets_the_starting_exercise(activity_level, expected_id):
    week = generate_year(activity_level=activity_level)[0]

    assert find_item(week, "horizontal-push").exercise.id == expected_id


def test_floor_substitute_replaces_an_equipment_exercise_for_one_week_only():
    weeks = generate_year(equipment=["dip"], activity_level=4)

    assert [describe_prescription(week, "dip") for week in weeks[9:12]] == [
        ("dip", 4, 12),
        ("sphinx-push-up", 4, 12),
        ("dip", 4, 8),
    ]


def test_mobility_plan_has_no_jumps():
    weeks = generate_year(focus="mobility")

    assert all(EXERCISES["jump-squat"] not in list_exercises(week) for week in weeks)


def test_skills_rest_is_shorter_after_the_easiest_exercises():
    week = generate_year(focus="skills", activity_level=1)[0]

    assert find_item(week, "horizontal-push").rest_sec == 90


def test_self_assessment_refines_each_pattern_separately():
    week = generate_year(equipment=["bar"], activity_level=3, max_push_ups=0, max_pull_ups=15)[0]

    assert [exercise.id for exercise in list_exercises(week)[:3]] == ["sumo-squat", "wall-push-up", "pull-up"]


def test_trainee_without_a_pull_up_starts_with_assistance():
    week = generate_year(equipment=["bar"], activity_level=5, max_pull_ups=0)[0]

    assert find_item(week, "vertical-pull").exercise.id == "chair-assisted-pull-up"


def test_muscle_up_follows_pull_ups_and_chest_to_bar_pull_ups():
    weeks = generate_year(focus="skills", equipment=["bar"], activity_level=4)

    assert (
        find_first_week_index(weeks, "pull-up")
        < find_first_week_index(weeks, "chest-to-bar-pull-up")
        < find_first_week_index(weeks, "bar-muscle-up")
    )


def test_sedentary_beginner_gets_no_difficulty_5_exercise():
    weeks = generate_year(focus="skills", equipment=["bar", "rings"], activity_level=1)

    assert max(exercise.difficulty for week in weeks for exercise in list_exercises(week)) == 4


def test_reached_exercise_maps_to_the_remaining_equipment():
    week = generate_year(activity_level=1, reached_exercise_ids={"horizontal-push": "ring-push-up"})[0]

    assert find_item(week, "horizontal-push").exercise.id == "diamond-push-up"


def test_floor_pulls_do_not_start_a_new_bar_at_pull_ups():
    reached_exercise_ids = {"vertical-pull": "floor-lat-slide"}

    week = generate_year(equipment=["bar"], activity_level=1, reached_exercise_ids=reached_exercise_ids)[0]

    assert find_item(week, "vertical-pull").exercise.id == "flexed-arm-hang"


def test_rule_tables_name_catalog_exercises():
    exercise_ids = {
        *FOCUSES_BY_EXERCISE_ID,
        *HEAVY_EXERCISE_IDS,
        *PREPARATORY_EXERCISE_IDS,
        *PREREQUISITE_IDS,
        *REPS_BY_EXERCISE_ID,
        *WARM_UP_TARGETS,
    }

    assert exercise_ids.union(*PREREQUISITE_IDS.values()) <= EXERCISES.keys()


def test_layouts_use_every_progression():
    layouts = [layout for kinds in LAYOUTS.values() for layouts in kinds.values() for layout in layouts]

    progression_ids = {key for layout in layouts for slot in layout.slots for key in slot.progression_ids}

    assert progression_ids == PROGRESSIONS.keys() - {"warm-up"}


def test_app_translates_every_session_name():
    texts = json.loads((REPOSITORY_DIRECTORY / "apps/mobile/src/i18n/locales/en/plan.json").read_bytes())

    assert texts["sessionName"].keys() == set(get_args(SessionName))
