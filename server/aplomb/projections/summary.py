from aplomb.accounts.schemas import AccountPreferences
from aplomb.projections.schemas import HorizonRanges
from aplomb.projections.weight import TargetOutlook
from aplomb.schemas import Locale

KG_PER_UNIT = {"kg": 1, "lb": 0.45359237}

RANGE_TEXTS: dict[Locale, str] = {
    "en": "In {months} months on this plan, you could weigh {weight_low} to {weight_high} {unit} "
    "with {body_fat_low:.0f} to {body_fat_high:.0f}% body fat.",
    "fr": "En {months} mois avec ce programme, tu pourrais peser "
    "entre {weight_low} et {weight_high}\u00a0{unit}, "
    "avec {body_fat_low:.0f} à {body_fat_high:.0f}\u00a0% de masse grasse.",
}
OUTLOOK_TEXTS: dict[Locale, dict[TargetOutlook, str]] = {
    "en": {
        "reachable": "Your target is within reach.",
        "beyond_horizon": "Your target will take longer, and that is fine.",
        "against_focus": "Your focus moves your weight away from your target: you can change either one.",
        "maintenance_focus": "Your focus keeps your weight steady: another one would lead to your target.",
        "underweight": "Your target is too low for your height, so the estimate stops above it.",
    },
    "fr": {
        "reachable": "Ton poids cible est à ta portée.",
        "beyond_horizon": "Ton poids cible demandera plus de temps, et c’est normal.",
        "against_focus": "Ton objectif t’éloigne de ton poids cible\u00a0: tu peux changer l’un ou l’autre.",
        "maintenance_focus": "Ton objectif garde ton poids stable. Un autre te mènerait à ton poids cible.",
        "underweight": "Ton poids cible est trop bas pour ta taille\u00a0: l’estimation s’arrête avant.",
    },
}
DISCLAIMERS: dict[Locale, str] = {
    "en": "This is an estimate, not a promise.",
    "fr": "C’est une estimation, pas une promesse.",
}


def write_summary(ranges: HorizonRanges, outlook: TargetOutlook, preferences: AccountPreferences) -> str:
    locale = preferences.locale
    range_text = RANGE_TEXTS[locale].format(
        months=ranges.months,
        weight_low=_format_weight(ranges.weight_kg_low, preferences),
        weight_high=_format_weight(ranges.weight_kg_high, preferences),
        unit=preferences.units,
        body_fat_low=ranges.body_fat_low,
        body_fat_high=ranges.body_fat_high,
    )
    return f"{range_text} {OUTLOOK_TEXTS[locale][outlook]} {DISCLAIMERS[locale]}"


def _format_weight(weight_kg: float, preferences: AccountPreferences) -> str:
    text = f"{round(weight_kg / KG_PER_UNIT[preferences.units], 1):g}"
    return text.replace(".", ",") if preferences.locale == "fr" else text
