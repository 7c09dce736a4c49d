"""Measures the waist breadth of a detected pose, or rejects the pose with a reason."""

import math
from enum import StrEnum

import numpy as np

from aplomb.photos.pose_model import FloatArray, Pose

# BlazePose landmark indices, as (left, right).
NOSE = 0
SHOULDERS = [11, 12]
ELBOWS = [13, 14]
WRISTS = [15, 16]
HIPS = [23, 24]
KNEES = [25, 26]
ANKLES = [27, 28]
HEELS = [29, 30]
TOES = [31, 32]
REQUIRED_LANDMARKS = [NOSE, *SHOULDERS, *HIPS, *KNEES, *ANKLES, *TOES]

MASK_THRESHOLD = 0.5
MIN_PRESENCE = 0.5
MIN_STATURE_PX = 300
MIN_STATURE_PER_LONG_SIDE = 0.5
MAX_SHOULDER_YAW_DEGREES = 25
MIN_SHOULDER_SPAN_PER_TORSO = 0.45
MIN_KNEE_ANGLE_DEGREES = 160
MIN_THIGH_DROP_PER_TORSO = 0.55
MIN_LEG_DROP_PER_TORSO = 1.05
MAX_TILT_DEGREES = 8
MAX_ANKLE_SPAN_PER_STATURE = 0.3
MIN_ARM_GAP_PER_STATURE = 0.02
MIN_WRIST_GAP_PER_STATURE = 0.03
MAX_BREADTH_SPREAD = 0.15

# Fractions of the way from the shoulders to the hips. In ANSUR II the navel is at 0.72.
WAIST_FRACTIONS = np.linspace(0.67, 0.77, 7)


class PhotoStatus(StrEnum):
    NONE = "none"
    ANALYZED = "analyzed"
    NO_PERSON = "no_person"
    CROPPED = "cropped"
    TOO_FAR = "too_far"
    TURNED = "turned"
    NOT_STANDING = "not_standing"
    ARMS_TOUCHING = "arms_touching"
    IMPLAUSIBLE = "implausible"


class PoseRejectedError(Exception):
    def __init__(self, status: PhotoStatus) -> None:
        super().__init__(f"pose rejected with status {status}")
        self.status = status


def measure_breadth_ratio(pose: Pose) -> float:
    """Returns waist breadth divided by stature. Raises PoseRejectedError when the pose cannot be measured."""
    if _is_cropped(pose):
        raise PoseRejectedError(PhotoStatus.CROPPED)
    stature_px = _measure_stature(pose)
    if stature_px < max(MIN_STATURE_PX, MIN_STATURE_PER_LONG_SIDE * max(pose.mask.shape)):
        raise PoseRejectedError(PhotoStatus.TOO_FAR)
    if _is_turned(pose):
        raise PoseRejectedError(PhotoStatus.TURNED)
    if not _is_standing(pose, stature_px):
        raise PoseRejectedError(PhotoStatus.NOT_STANDING)

    shoulder_center = _get_center(pose, SHOULDERS)
    waist_points = shoulder_center + np.outer(WAIST_FRACTIONS, _get_center(pose, HIPS) - shoulder_center)
    edges = np.array([_find_edges(pose.mask[round(y)], round(x)) for x, y in waist_points])
    breadths_px = edges[:, 1] - edges[:, 0]
    breadth_px = float(np.median(breadths_px))
    left_x, right_x = np.median(edges, axis=0)
    has_arm_in_waist = _has_arm_near(
        pose, (left_x, right_x), float(np.median(waist_points[:, 1])), stature_px
    )
    if has_arm_in_waist or np.ptp(breadths_px) > MAX_BREADTH_SPREAD * breadth_px:
        raise PoseRejectedError(PhotoStatus.ARMS_TOUCHING)
    return breadth_px / stature_px


def _get_center(pose: Pose, indices: list[int]) -> FloatArray:
    return np.asarray(pose.points[indices].mean(axis=0), dtype=np.float32)


def _measure_span(pose: Pose, indices: list[int]) -> float:
    return math.dist(*pose.points[indices])


def _measure_torso(pose: Pose) -> float:
    return math.dist(_get_center(pose, SHOULDERS), _get_center(pose, HIPS))


def _measure_stature(pose: Pose) -> float:
    """Measures down to the soles. The lowest mask pixel is a toe, which perspective lowers."""
    nose_x, nose_y = (round(float(value)) for value in pose.points[NOSE])
    head_radius_px = max(1, round(_measure_torso(pose) / 5))
    head_columns = pose.mask[:, max(0, nose_x - head_radius_px) : nose_x + head_radius_px]
    top_y, _ = _find_edges(head_columns.max(axis=1), nose_y)
    return float(_get_center(pose, HEELS + TOES)[1]) - top_y


def _is_cropped(pose: Pose) -> bool:
    height, width = pose.mask.shape
    points = pose.points[REQUIRED_LANDMARKS]
    return bool(
        (points < 0).any()
        or (points > [width - 1, height - 1]).any()
        or (pose.presence[REQUIRED_LANDMARKS] < MIN_PRESENCE).any()
        or (pose.mask[[0, -1]] > MASK_THRESHOLD).any()
    )


def _is_turned(pose: Pose) -> bool:
    left_shoulder, right_shoulder = pose.world_points[SHOULDERS]
    width, _, depth = np.abs(left_shoulder - right_shoulder)
    is_narrow = _measure_span(pose, SHOULDERS) < MIN_SHOULDER_SPAN_PER_TORSO * _measure_torso(pose)
    return is_narrow or math.degrees(math.atan2(depth, width)) > MAX_SHOULDER_YAW_DEGREES


def _is_standing(pose: Pose, stature_px: float) -> bool:
    torso_px = _measure_torso(pose)
    axis_x, axis_y = _get_center(pose, HIPS) - _get_center(pose, SHOULDERS)
    hips, knees, ankles = pose.points[HIPS], pose.points[KNEES], pose.points[ANKLES]
    return bool(
        abs(math.degrees(math.atan2(axis_x, axis_y))) <= MAX_TILT_DEGREES
        and min(map(_measure_angle, hips, knees, ankles)) >= MIN_KNEE_ANGLE_DEGREES
        and (knees - hips)[:, 1].min() >= MIN_THIGH_DROP_PER_TORSO * torso_px
        and (ankles - hips)[:, 1].min() >= MIN_LEG_DROP_PER_TORSO * torso_px
        and _measure_span(pose, ANKLES) <= MAX_ANKLE_SPAN_PER_STATURE * stature_px
    )


def _measure_angle(start: FloatArray, vertex: FloatArray, end: FloatArray) -> float:
    """Returns the angle at vertex, from 0 to 180 degrees."""
    (start_x, start_y), (end_x, end_y) = start - vertex, end - vertex
    return abs(math.degrees(math.atan2(start_x * end_y - start_y * end_x, start_x * end_x + start_y * end_y)))


def _has_arm_near(pose: Pose, waist_edges: tuple[float, float], waist_y: float, stature_px: float) -> bool:
    def measure_gap(x: float) -> float:
        return max(waist_edges[0] - x, x - waist_edges[1]) / stature_px

    for arm_indices in zip(SHOULDERS, ELBOWS, WRISTS, strict=True):
        arm_points = pose.points[list(arm_indices)]
        wrist_x = arm_points[-1, 0]
        x_values, y_values = arm_points[arm_points[:, 1].argsort()].T
        arm_x = float(np.interp(waist_y, y_values, x_values))
        if measure_gap(arm_x) < MIN_ARM_GAP_PER_STATURE or measure_gap(wrist_x) < MIN_WRIST_GAP_PER_STATURE:
            return True
    return False


def _find_edges(mask_line: FloatArray, index: int) -> tuple[float, float]:
    """Returns the sub-pixel ends of the run of person pixels that contains index."""
    if mask_line[index] < MASK_THRESHOLD:
        raise PoseRejectedError(PhotoStatus.NO_PERSON)
    return index - _measure_run(mask_line[index::-1]), index + _measure_run(mask_line[index:])


def _measure_run(mask_line: FloatArray) -> float:
    """Returns the distance from the start of mask_line to where it falls under MASK_THRESHOLD."""
    background_indices = np.flatnonzero(mask_line < MASK_THRESHOLD)
    if background_indices.size == 0:
        raise PoseRejectedError(PhotoStatus.CROPPED)
    end_index = background_indices[0]
    inside, outside = mask_line[end_index - 1], mask_line[end_index]
    return float(end_index - 1 + (inside - MASK_THRESHOLD) / (inside - outside))
