from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import numpy as np
import pytest
from PIL import Image, ImageOps

from aplomb.photos.analysis import analyze_photo
from aplomb.photos.measurement import ELBOWS, HIPS, WRISTS, PoseRejectedError, measure_breadth_ratio
from aplomb.photos.pose_model import PoseModel
from tests.photos.images import RENDER_BACKGROUND, REPOSITORY_DIRECTORY, encode_image, open_render

# Waist breadth divided by stature, measured on the meshes.
MESH_RATIOS = {"male-32": 0.2045, "male-25": 0.1784, "female-32": 0.1930, "female-25": 0.1720}


@pytest.fixture(scope="module")
def model():
    return PoseModel(REPOSITORY_DIRECTORY / "node_modules/@mediapipe/pose/pose_landmark_full.tflite")


@pytest.fixture(scope="module")
def pose(model):
    return model.detect_pose(np.asarray(open_render()))


def analyze_image(model, image):
    return analyze_photo(model, encode_image(image, quality=88))


@pytest.mark.parametrize(("name", "mesh_ratio"), MESH_RATIOS.items())
def test_breadth_is_within_5_percent_of_the_mesh(model, name, mesh_ratio):
    assert analyze_image(model, open_render(name)).breadth_ratio == pytest.approx(mesh_ratio, rel=0.05)


@pytest.mark.parametrize("name", ["male-32", "female-25"])
@pytest.mark.parametrize(
    "transform",
    [
        pytest.param(ImageOps.mirror, id="mirrored"),
        pytest.param(lambda image: ImageOps.scale(image, 0.5), id="half size"),
        pytest.param(lambda image: ImageOps.scale(image, 2), id="double size"),
        pytest.param(lambda image: image.crop((40, 20, 700, 1260)), id="margins cropped"),
    ],
)
def test_breadth_changes_by_under_3_percent(model, name, transform):
    original_ratio = analyze_image(model, open_render(name)).breadth_ratio

    analysis = analyze_image(model, transform(open_render(name)))

    assert analysis.breadth_ratio == pytest.approx(original_ratio, rel=0.03)


@pytest.mark.parametrize(
    ("transform", "expected_status"),
    [
        pytest.param(lambda image: Image.effect_noise(image.size, 80), "no_person", id="noise"),
        pytest.param(lambda image: Image.new("RGB", image.size, "white"), "no_person", id="white"),
        pytest.param(lambda image: Image.new("RGB", image.size, "black"), "no_person", id="black"),
        pytest.param(lambda image: image.resize((1, 1)), "no_person", id="one pixel"),
        pytest.param(lambda image: image.crop((0, 0, 720, 800)), "cropped", id="legs cropped"),
        pytest.param(lambda image: image.crop((0, 130, 720, 1280)), "cropped", id="head cropped"),
        pytest.param(
            lambda image: ImageOps.expand(image, (400, 600), RENDER_BACKGROUND), "too_far", id="far"
        ),
        pytest.param(
            lambda image: image.rotate(20, fillcolor=RENDER_BACKGROUND), "not_standing", id="leaning"
        ),
    ],
)
def test_unreadable_photo_is_rejected_with_its_reason(model, transform, expected_status):
    analysis = analyze_image(model, transform(open_render()))

    assert (analysis.status, analysis.breadth_ratio) == (expected_status, None)


def test_figure_turned_by_50_degrees_is_rejected(model):
    assert analyze_image(model, open_render("male-turned")).status == "turned"


def test_arms_against_the_body_are_rejected(pose):
    points = pose.points.copy()
    points[ELBOWS, 0] = points[WRISTS, 0] = points[HIPS, 0]

    with pytest.raises(PoseRejectedError, match="arms_touching"):
        measure_breadth_ratio(replace(pose, points=points))


def test_concurrent_analyses_equal_sequential_ones(model):
    images = [open_render(name) for name in MESH_RATIOS]
    sequential_analyses = [analyze_image(model, image) for image in images]

    with ThreadPoolExecutor(max_workers=4) as executor:
        concurrent_analyses = list(executor.map(lambda image: analyze_image(model, image), images))

    assert concurrent_analyses == sequential_analyses
