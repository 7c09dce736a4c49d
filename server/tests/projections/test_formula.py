import json
from dataclasses import asdict
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel, to_snake

from aplomb.plans.generator.schedule import WEEKS_BY_HORIZON_MONTHS
from aplomb.projections.body_fat import estimate_body_fat, is_breadth_plausible
from aplomb.projections.formula import project_ranges, to_body_fat_range
from aplomb.projections.trainee import Trainee
from aplomb.projections.weight import assess_target

VECTORS = json.loads((Path(__file__).parents[3] / "packages/core/src/projection/vectors.json").read_text())
TOLERANCE = 1e-6

trainees = st.builds(
    Trainee,
    sex=st.sampled_from(["f", "m"]),
    age=st.integers(16, 80),
    height_cm=st.floats(120, 230),
    weight_kg=st.floats(30, 250),
    target_weight_kg=st.floats(30, 250),
    focus=st.sampled_from(["mass", "definition", "skills", "mobility"]),
    sessions_per_week=st.integers(2, 6),
    waist_cm=st.none() | st.floats(40, 250),
)
week_counts = st.sampled_from([13, 26, 39, 52])
breadth_ratios = st.none() | st.floats(0.1, 0.4)
seeded = settings(derandomize=True, deadline=None, max_examples=300)
each_vector = pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])


def create_trainee(**overrides):
    defaults = {"sex": "m", "age": 30, "height_cm": 180, "weight_kg": 80, "target_weight_kg": 72}
    return Trainee(**defaults | {"focus": "definition", "sessions_per_week": 4} | overrides)


def parse_trainee(vector):
    return Trainee(**{to_snake(name): value for name, value in vector["input"].items()})


def project(trainee, week_count, breadth_ratio=None):
    return project_ranges(trainee, estimate_body_fat(trainee, breadth_ratio), week_count)


@each_vector
def test_ranges_match_the_shared_vector(vector):
    trainee = parse_trainee(vector)

    start_low, start_high = to_body_fat_range(estimate_body_fat(trainee, None))
    horizons = [
        {"months": months}
        | {to_camel(name): value for name, value in asdict(project(trainee, weeks)).items()}
        for months, weeks in WEEKS_BY_HORIZON_MONTHS.items()
    ]

    assert vector["estimate"] == {
        "startBodyFatLow": start_low,
        "startBodyFatHigh": start_high,
        "horizons": horizons,
    }


@each_vector
def test_outlooks_match_the_shared_vector(vector):
    outlooks = [assess_target(parse_trainee(vector), weeks) for weeks in WEEKS_BY_HORIZON_MONTHS.values()]

    assert outlooks == vector["outlooks"]


def test_photo_corrects_the_numeric_estimate():
    assert estimate_body_fat(create_trainee(), 0.18) == pytest.approx(24.5, abs=0.1)


def test_photo_correction_is_at_most_3_points():
    assert estimate_body_fat(create_trainee(), 0.3) == pytest.approx(23.9 + 3, abs=0.1)


def test_tape_waist_takes_precedence_over_the_photo():
    trainee = create_trainee(waist_cm=84)

    assert estimate_body_fat(trainee, 0.2) == estimate_body_fat(trainee, None)


@pytest.mark.parametrize(("breadth_ratio", "expected"), [(0.13, False), (0.175, True), (0.23, False)])
def test_breadth_is_plausible_only_near_the_expected_value(breadth_ratio, expected):
    assert is_breadth_plausible(create_trainee(), breadth_ratio) is expected


@seeded
@given(trainees, week_counts)
def test_weight_stays_within_the_weekly_caps(trainee, week_count):
    ranges = project(trainee, week_count)

    assert trainee.weight_kg * (1 - 0.0075 * week_count) - TOLERANCE <= ranges.weight_kg_low
    assert ranges.weight_kg_low < ranges.weight_kg_high
    assert ranges.weight_kg_high <= trainee.weight_kg * (1 + 0.0025 * week_count) + TOLERANCE


@seeded
@given(trainees, week_counts)
def test_weight_stays_above_the_lower_of_bmi_18_5_and_the_start(trainee, week_count):
    floor_kg = min(trainee.weight_kg, 18.5 * (trainee.height_cm / 100) ** 2)

    assert project(trainee, week_count).weight_kg_low >= floor_kg - TOLERANCE


@seeded
@given(trainees, week_counts, breadth_ratios)
def test_body_fat_stays_within_the_limits(trainee, week_count, breadth_ratio):
    ranges = project(trainee, week_count, breadth_ratio)

    assert {"m": 8, "f": 16}[trainee.sex] <= ranges.body_fat_low < ranges.body_fat_high <= 65


@seeded
@given(trainees, week_counts, breadth_ratios)
def test_lean_mass_is_consistent_with_weight_and_body_fat(trainee, week_count, breadth_ratio):
    ranges = project(trainee, week_count, breadth_ratio)

    assert ranges.lean_mass_kg_low >= ranges.weight_kg_low * (1 - ranges.body_fat_high / 100) - 0.1
    assert ranges.lean_mass_kg_high <= ranges.weight_kg_high * (1 - ranges.body_fat_low / 100) + 0.1
