"""Refits the body-fat equations and prints their cross-validated error.

Usage, from server/: .venv/bin/python -m scripts.fit_body_fat DATA_DIRECTORY

DATA_DIRECTORY holds nhanes_1999_2004_dxa.csv and ansur2_waist.csv (see docs/projection.md).
"""

import argparse
import json
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

from aplomb.projections.body_fat import (
    EQUATIONS_PATH,
    REFERENCE_BREADTH_RATIO,
    REFERENCE_WAIST_RATIO,
    build_terms,
)

Vector = NDArray[np.float64]
Table = NDArray[Any]

RANDOM_SEED = 7
FOLD_COUNT = 10
# An assumption: no photo of a person with a measured waist was available.
PHOTO_NOISE = 0.05


def read_table(path: Path, sex: str) -> Table:
    table = np.genfromtxt(path, delimiter=",", names=True, dtype=None, encoding="utf-8")
    return np.asarray(table[table["sex"] == sex])


def build_term_matrix(table: Table) -> Vector:
    return np.array([build_terms(row["age_years"], row["height_cm"], row["weight_kg"]) for row in table])


def calculate_waist_term(table: Table) -> Vector:
    return np.asarray(np.log(table["waist_circumference_cm"] / table["height_cm"] / REFERENCE_WAIST_RATIO))


def calculate_breadth_term(table: Table) -> Vector:
    return np.asarray(np.log(table["waist_breadth_cm"] / table["height_cm"] / REFERENCE_BREADTH_RATIO))


def simulate_breadth_term(nhanes: Table, ansur: Table, generator: np.random.Generator) -> Vector:
    """NHANES has no waist breadth: draws one from each tape waist with the ANSUR II relation, plus noise."""
    line = np.polyfit(calculate_waist_term(ansur), calculate_breadth_term(ansur), deg=1)
    residual = np.std(calculate_breadth_term(ansur) - np.polyval(line, calculate_waist_term(ansur)))
    noise = generator.normal(0, np.hypot(residual, PHOTO_NOISE), len(nhanes))
    return np.asarray(np.polyval(line, calculate_waist_term(nhanes)) + noise)


def fit_coefficients(terms: Vector, values: Vector) -> Vector:
    return np.asarray(np.linalg.lstsq(terms, values)[0])


def cross_validate(terms: Vector, values: Vector) -> Vector:
    """Returns each row's absolute error under the fit that left its fold out."""
    folds = np.arange(len(values)) % FOLD_COUNT
    errors = np.empty(len(values))
    for fold in range(FOLD_COUNT):
        is_held_out = folds == fold
        coefficients = fit_coefficients(terms[~is_held_out], values[~is_held_out])
        errors[is_held_out] = np.abs(terms[is_held_out] @ coefficients - values[is_held_out])
    return errors


def fit_equations(data_directory: Path, sex: str) -> dict[str, list[float]]:
    nhanes = read_table(data_directory / "nhanes_1999_2004_dxa.csv", sex)
    ansur = read_table(data_directory / "ansur2_waist.csv", sex)
    terms = build_term_matrix(nhanes)
    breadth_term = simulate_breadth_term(nhanes, ansur, np.random.default_rng(RANDOM_SEED))
    terms_by_method = {
        "numbers": terms,
        "photo": np.column_stack([terms, breadth_term]),
        "tape": np.column_stack([terms, calculate_waist_term(nhanes)]),
    }

    equations = {
        "expected_breadth": fit_coefficients(build_term_matrix(ansur), calculate_breadth_term(ansur))
    }
    for method, method_terms in terms_by_method.items():
        equations[method] = fit_coefficients(method_terms, nhanes["body_fat_percent"])
        errors = cross_validate(method_terms, nhanes["body_fat_percent"])
        print(
            f"{sex} {method:8} n={len(errors)} mean absolute error {errors.mean():.2f}, "
            f"within 3 points {np.mean(errors <= 3):.0%}, within 6 points {np.mean(errors <= 6):.0%}"
        )
    return {name: coefficients.round(4).tolist() for name, coefficients in equations.items()}


def main() -> None:
    parser = argparse.ArgumentParser(description="Refit the body-fat equations.")
    parser.add_argument("data_directory", type=Path)
    data_directory = parser.parse_args().data_directory
    equations = {sex: fit_equations(data_directory, sex) for sex in ("f", "m")}
    EQUATIONS_PATH.write_text(json.dumps(equations, indent=2) + "\n")


if __name__ == "__main__":
    main()
