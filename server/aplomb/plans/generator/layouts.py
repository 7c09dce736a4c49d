"""The sessions of each focus: which progressions, in which order, with how many sets and how much rest.

Push and pull have the same number of sets in every full-body and upper-body session.
"""

from aplomb.plans.generator.slots import (
    SessionKind,
    SessionLayout,
    create_accessory_slots,
    create_compound_slots,
    create_core_slots,
    create_long_stretch_slots,
    create_main_slots,
    create_skill_slots,
    create_slots,
    create_strength_slots,
    create_stretch_slots,
    create_support_slots,
)
from aplomb.plans.generator.trainee import Focus

Layouts = dict[SessionKind, tuple[SessionLayout, ...]]

MASS_LAYOUTS: Layouts = {
    "full": (
        SessionLayout(
            "fullBodyA",
            create_compound_slots("squat", "horizontal-push", "vertical-pull")
            + create_accessory_slots("hinge", "dip", "horizontal-pull", "leg-raise"),
        ),
        SessionLayout(
            "fullBodyB",
            create_compound_slots("lunge", "vertical-push", "horizontal-pull")
            + create_accessory_slots("hinge", "horizontal-push", "vertical-pull", "core-stability"),
        ),
        SessionLayout(
            "fullBodyC",
            create_compound_slots("squat", "horizontal-push", "vertical-pull")
            + create_accessory_slots("lunge", "vertical-push", "upper-back", "core-stability"),
        ),
    ),
    "upper": (
        SessionLayout(
            "upperBodyA",
            create_main_slots("horizontal-push", "vertical-pull")
            + create_accessory_slots("vertical-push", "horizontal-pull", "dip", "upper-back"),
        ),
        SessionLayout(
            "upperBodyB",
            create_main_slots("vertical-push", "horizontal-pull")
            + create_accessory_slots("horizontal-push", "vertical-pull", "dip", "upper-back"),
        ),
    ),
    "lower": (
        SessionLayout(
            "lowerBodyA",
            create_main_slots("squat", "hinge")
            + create_accessory_slots("lunge", "calf", "leg-raise", "core-stability"),
        ),
        SessionLayout(
            "lowerBodyB",
            create_main_slots("lunge", "hinge")
            + create_accessory_slots("squat", "calf", "leg-raise", "core-stability"),
        ),
    ),
    "push": (
        SessionLayout(
            "push",
            create_main_slots("horizontal-push", "vertical-push", "dip")
            + create_accessory_slots("leg-raise", "core-stability"),
        ),
    ),
    "pull": (
        SessionLayout(
            "pull",
            create_main_slots("vertical-pull", "horizontal-pull", "upper-back")
            + create_stretch_slots("shoulder-mobility", "spine-mobility"),
        ),
    ),
    "legs": (
        SessionLayout(
            "legs",
            create_main_slots("squat", "hinge", "lunge")
            + create_accessory_slots("calf")
            + create_stretch_slots("hip-mobility"),
        ),
    ),
}

DEFINITION_LAYOUTS: Layouts = {
    "full": (
        SessionLayout(
            "fullCircuitA",
            create_slots(
                "squat",
                "horizontal-push",
                "vertical-pull",
                "hinge",
                "dip",
                "horizontal-pull",
                sets=3,
                rest_sec=45,
            ),
        ),
        SessionLayout(
            "fullCircuitB",
            create_slots(
                "lunge",
                "vertical-push",
                "horizontal-pull",
                "core-stability",
                "horizontal-push",
                "vertical-pull",
                sets=3,
                rest_sec=45,
            ),
        ),
        SessionLayout(
            "fullCircuitC",
            create_slots(
                "squat",
                "horizontal-push",
                "horizontal-pull",
                "leg-raise",
                "lunge",
                "core-stability",
                sets=3,
                rest_sec=45,
            ),
        ),
    ),
    "upper": (
        SessionLayout(
            "upperCircuitA",
            create_slots(
                "horizontal-push",
                "vertical-pull",
                "core-stability",
                "dip",
                "horizontal-pull",
                sets=3,
                rest_sec=60,
            ),
        ),
        SessionLayout(
            "upperCircuitB",
            create_slots(
                "vertical-push",
                "horizontal-pull",
                "leg-raise",
                "horizontal-push",
                "vertical-pull",
                sets=3,
                rest_sec=60,
            ),
        ),
    ),
    "lower": (
        SessionLayout("legCircuit", create_slots("squat", "hinge", "lunge", "calf", sets=4, rest_sec=45)),
    ),
}

SKILLS_LAYOUTS: Layouts = {
    "full": (
        SessionLayout(
            "fullSkillsA",
            create_skill_slots("handstand", ("front-lever", "l-sit"))
            + create_strength_slots("horizontal-push", "vertical-pull", "squat")
            + create_core_slots("core-stability"),
        ),
        SessionLayout(
            "fullSkillsB",
            create_skill_slots(("muscle-up", "planche", "handstand"), "pistol-squat")
            + create_strength_slots("dip", "horizontal-pull", "hinge")
            + create_core_slots("leg-raise"),
        ),
        SessionLayout(
            "fullSkillsC",
            create_skill_slots(("planche", "handstand"), "l-sit")
            + create_strength_slots("vertical-push", "vertical-pull", "lunge")
            + create_core_slots("core-stability"),
        ),
    ),
    "upper": (
        SessionLayout(
            "upperSkillsA",
            create_skill_slots("handstand", ("front-lever", "planche"))
            + create_strength_slots("horizontal-push", "vertical-pull", "dip", "horizontal-pull"),
        ),
        SessionLayout(
            "upperSkillsB",
            create_skill_slots(("muscle-up", "front-lever"), ("planche", "handstand"))
            + create_strength_slots("vertical-push", "vertical-pull", "horizontal-push", "horizontal-pull"),
        ),
    ),
    "lower": (
        SessionLayout(
            "legSkills",
            create_skill_slots("pistol-squat", "l-sit")
            + create_strength_slots("squat", "hinge", "lunge")
            + create_core_slots("core-stability"),
        ),
    ),
    "push": (
        SessionLayout(
            "pushSkills",
            create_skill_slots("handstand", "planche")
            + create_strength_slots("horizontal-push", "vertical-push", "dip")
            + create_core_slots("core-stability"),
        ),
    ),
    "pull": (
        SessionLayout(
            "pullSkills",
            create_skill_slots(("muscle-up", "l-sit"), "front-lever")
            + create_strength_slots("vertical-pull", "horizontal-pull", "upper-back"),
        ),
    ),
    "legs": (
        SessionLayout(
            "legSkills", create_skill_slots("pistol-squat") + create_strength_slots("squat", "hinge", "lunge")
        ),
    ),
}

MOBILITY_LAYOUTS: Layouts = {
    "full": (
        SessionLayout(
            "hipsAndShoulders",
            create_support_slots("squat", "horizontal-push", "vertical-pull")
            + create_long_stretch_slots("hip-mobility", "shoulder-mobility")
            + create_stretch_slots("hamstring-mobility", "wrist-mobility", "spine-mobility"),
        ),
        SessionLayout(
            "spineAndHamstrings",
            create_support_slots("hinge", "dip", "horizontal-pull")
            + create_long_stretch_slots("spine-mobility", "hamstring-mobility")
            + create_stretch_slots("hip-mobility", "ankle-mobility", "shoulder-mobility"),
        ),
        SessionLayout(
            "deepSquat",
            create_support_slots("lunge", "vertical-push", "upper-back")
            + create_long_stretch_slots("ankle-mobility", "hip-mobility")
            + create_stretch_slots("hamstring-mobility", "wrist-mobility", "spine-mobility"),
        ),
    ),
    "upper": (
        SessionLayout(
            "shouldersAndSpine",
            create_support_slots("horizontal-push", "vertical-pull", "dip", "horizontal-pull")
            + create_long_stretch_slots("shoulder-mobility", "spine-mobility")
            + create_stretch_slots("wrist-mobility", "hip-mobility", "hamstring-mobility"),
        ),
        SessionLayout(
            "wristsAndShoulders",
            create_support_slots("vertical-push", "upper-back")
            + create_long_stretch_slots("wrist-mobility", "shoulder-mobility")
            + create_stretch_slots("spine-mobility", "hip-mobility", "hamstring-mobility", "ankle-mobility"),
        ),
    ),
    "lower": (
        SessionLayout(
            "hipsAndHamstrings",
            create_support_slots("squat", "hinge")
            + create_long_stretch_slots("hip-mobility", "hamstring-mobility")
            + create_stretch_slots("ankle-mobility", "spine-mobility", "shoulder-mobility", "wrist-mobility"),
        ),
        SessionLayout(
            "anklesAndHips",
            create_support_slots("lunge", "core-stability")
            + create_long_stretch_slots("ankle-mobility", "hip-mobility")
            + create_stretch_slots("hamstring-mobility", "spine-mobility", "shoulder-mobility"),
        ),
    ),
}

LAYOUTS: dict[Focus, Layouts] = {
    "mass": MASS_LAYOUTS,
    "definition": DEFINITION_LAYOUTS,
    "skills": SKILLS_LAYOUTS,
    "mobility": MOBILITY_LAYOUTS,
}
