from dataclasses import dataclass
from io import BytesIO

import numpy as np
from PIL import Image

from aplomb.photos.measurement import PhotoStatus, PoseRejectedError, measure_breadth_ratio
from aplomb.photos.pose_model import PoseModel

ANALYSIS_SIZE_PX = 1280


@dataclass(frozen=True)
class PhotoAnalysis:
    status: PhotoStatus
    breadth_ratio: float | None = None
    """Waist breadth divided by stature. Set when status is ANALYZED."""


def analyze_photo(model: PoseModel, jpeg: bytes) -> PhotoAnalysis:
    """Reads an upright JPEG. CPU-bound: call it from a worker thread."""
    with Image.open(BytesIO(jpeg)) as image:
        image.thumbnail((ANALYSIS_SIZE_PX, ANALYSIS_SIZE_PX))
        pose = model.detect_pose(np.asarray(image.convert("RGB")))
    if pose is None:
        return PhotoAnalysis(PhotoStatus.NO_PERSON)
    try:
        return PhotoAnalysis(PhotoStatus.ANALYZED, measure_breadth_ratio(pose))
    except PoseRejectedError as error:
        return PhotoAnalysis(error.status)
