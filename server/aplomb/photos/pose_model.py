"""Runs Google's BlazePose landmark model on OpenCV, without its person detector."""

import threading
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]
RgbImage = NDArray[np.uint8]

INPUT_SIZE_PX = 256
OUTPUT_NAMES = ["Identity", "Identity_1", "Identity_2", "Identity_4"]
MIN_PERSON_PROBABILITY = 0.5

# Rows 0-32 are body landmarks. The two after them describe the crop for the next pass.
LANDMARK_COUNT = 33
CROP_CENTER_INDEX = 33
CROP_SCALE_INDEX = 34
FIRST_CROP_SCALE = 1.1
REFINED_CROP_SCALE = 2.5
REFINEMENT_PASS_COUNT = 2

# The index of each landmark's counterpart on the other side of the body.
MIRRORED_INDICES = [0, 4, 5, 6, 1, 2, 3, 8, 7] + [
    index + 1 if index % 2 else index - 1 for index in range(9, 33)
]


@dataclass(frozen=True)
class Pose:
    points: FloatArray
    """Shape (33, 2): x and y in image pixels."""
    presence: FloatArray
    """Shape (33,): the probability that each landmark is inside the image."""
    world_points: FloatArray
    """Shape (33, 3): meters from the hip center."""
    mask: FloatArray
    """The image's shape: the probability that each pixel belongs to the person."""


@dataclass(frozen=True)
class _Crop:
    center: FloatArray
    side_px: float

    def get_matrix(self) -> FloatArray:
        """Returns the affine transform from image pixels to model input pixels."""
        scale = INPUT_SIZE_PX / self.side_px
        offset_x, offset_y = (INPUT_SIZE_PX - 1) / 2 - scale * self.center
        return np.array([[scale, 0, offset_x], [0, scale, offset_y]], dtype=np.float32)

    def to_image_points(self, input_points: FloatArray) -> FloatArray:
        return (input_points - INPUT_SIZE_PX / 2) * np.float32(self.side_px / INPUT_SIZE_PX) + self.center


@dataclass(frozen=True)
class _Inference:
    person_probability: float
    points: FloatArray
    presence: FloatArray
    world_points: FloatArray
    mask: FloatArray


class PoseModel:
    def __init__(self, model_path: Path) -> None:
        # One thread leaves the other cores to the event loop and the database.
        cv2.setNumThreads(1)
        # The default engine exposes only the first output.
        self._network = cv2.dnn.readNetFromTFLite(str(model_path), engine=cv2.dnn.ENGINE_CLASSIC)
        # A network shared by two threads returns incorrect outputs without raising.
        self._lock = threading.Lock()

    def detect_pose(self, image: RgbImage) -> Pose | None:
        """Returns None when the image shows no person. Blocks for four inferences."""
        height, width = image.shape[:2]
        crop = _Crop(
            np.array([width / 2, height / 2], dtype=np.float32), FIRST_CROP_SCALE * max(width, height)
        )
        inference = self._run_inference(_extract_crop(image, crop))

        for _ in range(REFINEMENT_PASS_COUNT):
            crop = _refine_crop(crop, inference)
            model_input = _extract_crop(image, crop)
            inference = self._run_inference(model_input)
            # Checked on every pass: refining an empty crop can converge on a person who is not there.
            if inference.person_probability < MIN_PERSON_PROBABILITY:
                return None

        mirrored = self._run_inference(model_input[:, ::-1])
        mirrored_points = mirrored.points[MIRRORED_INDICES]
        mirrored_points[:, 0] = INPUT_SIZE_PX - mirrored_points[:, 0]
        mask = cv2.warpAffine(
            (inference.mask + mirrored.mask[:, ::-1]) / 2,
            crop.get_matrix(),
            (width, height),
            flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        )
        return Pose(
            points=crop.to_image_points(
                np.mean([inference.points[:LANDMARK_COUNT], mirrored_points], axis=0)
            ),
            presence=inference.presence[:LANDMARK_COUNT],
            world_points=inference.world_points[:LANDMARK_COUNT],
            mask=np.asarray(mask, dtype=np.float32),
        )

    def _run_inference(self, model_input: RgbImage) -> _Inference:
        blob = model_input.transpose(2, 0, 1)[np.newaxis].astype(np.float32, order="C") / 255
        with self._lock:
            self._network.setInput(blob)
            # Copied under the lock: the outputs are views of buffers that the next inference overwrites.
            rows, probability, mask_logits, world_rows = (
                np.array(output, dtype=np.float32) for output in self._network.forward(OUTPUT_NAMES)
            )
        rows = rows.reshape(-1, 5)
        return _Inference(
            person_probability=probability.item(),
            points=rows[:, :2],
            presence=_apply_sigmoid(rows[:, 4]),
            world_points=world_rows.reshape(-1, 3),
            mask=_apply_sigmoid(mask_logits.reshape(INPUT_SIZE_PX, INPUT_SIZE_PX)),
        )


def _refine_crop(crop: _Crop, inference: _Inference) -> _Crop:
    center, scale_point = crop.to_image_points(inference.points[[CROP_CENTER_INDEX, CROP_SCALE_INDEX]])
    side_px = REFINED_CROP_SCALE * float(np.linalg.norm(scale_point - center))
    return _Crop(center, max(side_px, 1))


def _extract_crop(image: RgbImage, crop: _Crop) -> RgbImage:
    # The blur is a low-pass filter: warpAffine alone aliases when it scales down.
    sigma = 0.4 * max(crop.side_px / INPUT_SIZE_PX, 1)
    blurred_image = cv2.GaussianBlur(image, (0, 0), sigma)
    model_input = cv2.warpAffine(blurred_image, crop.get_matrix(), (INPUT_SIZE_PX, INPUT_SIZE_PX))
    return np.asarray(model_input, dtype=np.uint8)


def _apply_sigmoid(logits: FloatArray) -> FloatArray:
    # The tanh form does not overflow on large logits.
    return np.asarray((1 + np.tanh(logits / 2)) / 2, dtype=np.float32)
