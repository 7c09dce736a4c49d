"""The parts from which session layouts are built."""

from dataclasses import dataclass
from functools import partial
from typing import Literal

SessionKind = Literal["full", "upper", "lower", "push", "pull", "legs"]
SessionName = Literal[
    "fullBodyA", "fullBodyB", "fullBodyC", "upperBodyA", "upperBodyB", "lowerBodyA", "lowerBodyB",
    "push", "pull", "legs",
    "fullCircuitA", "fullCircuitB", "fullCircuitC", "upperCircuitA", "upperCircuitB", "legCircuit",
    "fullSkillsA", "fullSkillsB", "fullSkillsC", "upperSkillsA", "upperSkillsB", "legSkills",
    "pushSkills", "pullSkills",
    "hipsAndShoulders", "spineAndHamstrings", "deepSquat", "shouldersAndSpine", "wristsAndShoulders",
    "hipsAndHamstrings", "anklesAndHips",
]  # fmt: skip


@dataclass(frozen=True)
class Slot:
    # In order of preference: the first one that is unlocked and not yet in the session is used.
    progression_ids: tuple[str, ...]
    sets: int
    rest_sec: int


@dataclass(frozen=True)
class SessionLayout:
    name_key: SessionName
    slots: tuple[Slot, ...]


def create_slots(*progression_ids: str | tuple[str, ...], sets: int, rest_sec: int) -> tuple[Slot, ...]:
    return tuple(Slot((ids,) if isinstance(ids, str) else ids, sets, rest_sec) for ids in progression_ids)


create_main_slots = partial(create_slots, sets=4, rest_sec=90)
create_compound_slots = partial(create_slots, sets=3, rest_sec=90)
create_accessory_slots = partial(create_slots, sets=3, rest_sec=60)
create_skill_slots = partial(create_slots, sets=3, rest_sec=120)
create_strength_slots = partial(create_slots, sets=3, rest_sec=120)
create_core_slots = partial(create_slots, sets=2, rest_sec=90)
create_support_slots = partial(create_slots, sets=2, rest_sec=60)
create_long_stretch_slots = partial(create_slots, sets=3, rest_sec=30)
create_stretch_slots = partial(create_slots, sets=2, rest_sec=30)
