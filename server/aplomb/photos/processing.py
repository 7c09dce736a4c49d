"""Runs the CPU-bound part of an upload off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from pathlib import Path
from typing import BinaryIO

from aplomb.photos.analysis import PhotoAnalysis, analyze_photo
from aplomb.photos.images import normalize_image
from aplomb.photos.measurement import PhotoStatus
from aplomb.photos.pose_model import PoseModel
from aplomb.photos.schemas import PhotoKind

# One thread, so that a process holds at most one decoded image however many uploads arrive.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photos")
_load_pose_model = cache(PoseModel)


async def process_photo(file: BinaryIO, kind: PhotoKind, model_path: Path) -> tuple[bytes, PhotoAnalysis]:
    """Returns the JPEG to store and its analysis. Only a day-one photo is analyzed."""

    def process() -> tuple[bytes, PhotoAnalysis]:
        jpeg = normalize_image(file)
        if kind != "dayOne":
            return jpeg, PhotoAnalysis(PhotoStatus.NONE)
        return jpeg, analyze_photo(_load_pose_model(model_path), jpeg)

    return await asyncio.get_running_loop().run_in_executor(_executor, process)
