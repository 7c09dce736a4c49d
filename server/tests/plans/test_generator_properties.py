"""Rules that hold for every combination of answers."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from functools import cached_property
from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from aplomb.plans.generator.catalog import EXERCISES
from aplomb.plans.generator.program import generate_weeks
from aplomb.plans.generator.schedule import find_start_date
from aplomb.plans.generator.steps import PREREQUISITE_IDS
from aplomb.plans.generator.trainee import Trainee, get_loaded_pattern
from tests.plans.trainees import create_trainee, list_items

FOCUSES = ["mass", "definition", "skills", "mobility"]
EQUIPMENT = ["bar", "dip", "rings", "bands"]
SEEDED_SETTINGS = settings(derandomize=True, database=None, deadline=None, max_examples=40)


@dataclass(frozen=True)
class GeneratedPlan:
    trainee: Trainee
    local_date: date
    start_date: date
    week_count: int

    @cached_property
    def weeks(self):
        return generate_weeks(self.trainee, self.start_date, self.week_count)

    @property
    def sessions(self):
        return [session for week in self.weeks for session in week.sessions.values()]

    @property
    def items(self):
        return [item for session in self.sessions for item in session.items]


@st.composite
def generate_plans(draw, focuses=FOCUSES, equipment=None):
    sessions_per_week = draw(st.integers(2, 6))
    weekday_count = draw(st.integers(sessions_per_week, 7))
    trainee = create_trainee(
        focus=draw(st.sampled_from(focuses)),
        sessions_per_week=sessions_per_week,
        weekdays=draw(st.permutations(range(7)))[:weekday_count],
        equipment=draw(st.sets(st.sampled_from(EQUIPMENT)) if equipment is None else equipment),
        activity_level=draw(st.integers(1, 5)),
        max_push_ups=draw(st.none() | st.integers(0, 60)),
        max_pull_ups=draw(st.none() | st.integers(0, 25)),
        max_squats=draw(st.none() | st.integers(0, 80)),
    )
    local_date = draw(st.dates(date(2027, 1, 1), date(2028, 12, 31)))
    start_date = find_start_date(local_date, trainee.weekdays)
    return GeneratedPlan(trainee, local_date, start_date, draw(st.sampled_from([52, 39, 26, 13])))


def count_sets_by_pattern(week):
    counts = Counter()
    for item in list_items(week):
        counts[item.exercise.pattern] += item.sets
    return counts


@SEEDED_SETTINGS
@given(generate_plans())
def test_plan_starts_with_training_on_the_next_selected_weekday(plan):
    dates = (plan.local_date + timedelta(days=offset) for offset in range(7))

    assert plan.start_date == next(day for day in dates if int(day.strftime("%w")) in plan.trainee.weekdays)
    assert 0 in plan.weeks[0].sessions


@SEEDED_SETTINGS
@given(generate_plans())
def test_every_week_has_the_requested_sessions_on_selected_weekdays(plan):
    for week in plan.weeks:
        weekdays = {
            int((plan.start_date + timedelta(days=offset)).strftime("%w")) for offset in week.sessions
        }
        assert len(weekdays) == plan.trainee.sessions_per_week
        assert weekdays <= plan.trainee.weekdays


@SEEDED_SETTINGS
@given(generate_plans())
def test_only_owned_equipment_is_prescribed(plan):
    for session in plan.sessions:
        for item in session.items + session.warm_up_items:
            assert item.exercise.equipment <= plan.trainee.equipment


@SEEDED_SETTINGS
@given(generate_plans(equipment=st.sets(st.sampled_from(EQUIPMENT), min_size=1, max_size=1)))
def test_a_single_piece_of_equipment_is_in_the_main_work_of_week_1(plan):
    used_equipment = set().union(*(item.exercise.equipment for item in list_items(plan.weeks[0])))

    assert used_equipment >= plan.trainee.equipment


@SEEDED_SETTINGS
@given(generate_plans())
def test_all_owned_equipment_is_used_every_week(plan):
    for week in plan.weeks:
        items = [item for session in week.sessions.values() for item in session.items + session.warm_up_items]
        assert set().union(*(item.exercise.equipment for item in items)) == plan.trainee.equipment


@SEEDED_SETTINGS
@given(generate_plans())
def test_sessions_last_20_to_60_minutes(plan):
    assert all(20 <= session.estimated_minutes <= 60 for session in plan.sessions)


@SEEDED_SETTINGS
@given(generate_plans())
def test_sessions_have_a_warm_up_and_no_repeated_exercise(plan):
    for session in plan.sessions:
        exercise_ids = [item.exercise.id for item in session.warm_up_items + session.items]
        assert 3 <= len(session.warm_up_items) <= 8
        assert len(set(exercise_ids)) == len(exercise_ids)


@SEEDED_SETTINGS
@given(generate_plans())
def test_no_exercise_has_more_than_5_sets(plan):
    assert max(item.sets for item in plan.items) <= 5


@SEEDED_SETTINGS
@given(generate_plans())
def test_push_and_pull_are_balanced_every_week(plan):
    for counts in map(count_sets_by_pattern, plan.weeks):
        assert 2 / 3 <= counts["push"] / counts["pull"] <= 3 / 2


@SEEDED_SETTINGS
@given(generate_plans())
def test_legs_are_trained_every_week(plan):
    assert all(count_sets_by_pattern(week)["legs"] >= 4 for week in plan.weeks)


@SEEDED_SETTINGS
@given(generate_plans())
def test_consecutive_days_share_no_push_pull_or_leg_work(plan):
    patterns_by_day = {
        week_index * 7 + offset: {get_loaded_pattern(item.exercise.progression_id) for item in session.items}
        for week_index, week in enumerate(plan.weeks)
        for offset, session in week.sessions.items()
    }

    for day, patterns in patterns_by_day.items():
        assert patterns & patterns_by_day.get(day + 1, set()) <= {"core", "mobility"}


@SEEDED_SETTINGS
@given(generate_plans())
def test_each_week_adds_one_increment_or_moves_on(plan):
    for week, next_week in pairwise(plan.weeks):
        for progression_id in week.progression_ids:
            before, after = week.positions[progression_id], next_week.positions[progression_id]
            if (after.exercise, after.has_added_set) != (before.exercise, before.has_added_set):
                assert after.step.progression_index >= before.step.progression_index
            elif after.exercise.pattern == "skill" and after.has_added_set:
                assert after.target >= before.target
            elif after.exercise.measure == "reps":
                assert after.target == before.target + 1
            else:
                assert 1 <= after.target - before.target <= 5


@SEEDED_SETTINGS
@given(generate_plans())
def test_an_exercise_appears_only_once_its_prerequisites_are_reached(plan):
    for week in plan.weeks:
        for item in list_items(week):
            for prerequisite in map(EXERCISES.get, PREREQUISITE_IDS.get(item.exercise.id, ())):
                reached_step = week.positions[prerequisite.progression_id].step
                assert reached_step.progression_index >= prerequisite.progression_index


@SEEDED_SETTINGS
@given(generate_plans(focuses=["mass"]))
def test_mass_prescribes_8_to_12_reps(plan):
    assert all(8 <= item.target <= 12 for item in plan.items if item.exercise.measure == "reps")


@SEEDED_SETTINGS
@given(generate_plans(focuses=["definition"]))
def test_definition_is_circuits_with_45_to_60_seconds_of_rest(plan):
    for session in plan.sessions:
        assert session.format == "circuit"
        assert len({item.sets for item in session.items}) == 1
        assert all(45 <= item.rest_sec <= 60 for item in session.items)


@SEEDED_SETTINGS
@given(generate_plans(focuses=["skills"]))
def test_skills_sessions_start_with_their_skill_work(plan):
    for session in plan.sessions:
        is_skill = [item.exercise.pattern == "skill" for item in session.items]
        assert is_skill[0]
        assert is_skill == sorted(is_skill, reverse=True)


@SEEDED_SETTINGS
@given(generate_plans(focuses=["skills"]))
def test_skills_prescribes_low_reps_with_long_rest(plan):
    assert all(item.target <= 8 for item in plan.items if item.exercise.measure == "reps")
    assert all(item.rest_sec >= 90 for item in plan.items)


@SEEDED_SETTINGS
@given(generate_plans(focuses=["mobility"]))
def test_mobility_sessions_are_mostly_timed_holds(plan):
    for session in plan.sessions:
        assert sum(item.exercise.measure == "seconds" for item in session.items) > len(session.items) / 2
