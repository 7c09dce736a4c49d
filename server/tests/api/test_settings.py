import pytest

from aplomb.settings import Settings, load_settings
from aplomb_dev.processes import create_production_environment

REQUIRED_NAMES = [
    "DATABASE_URL",
    "JWT_SECRET",
    "PUBLIC_URL",
    "SMTP_URL",
    "MAIL_FROM",
    "PHOTO_DIRECTORY",
    "POSE_MODEL_PATH",
]


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    environment = create_production_environment("postgresql://localhost/aplomb", "smtp://localhost", tmp_path)
    for name in REQUIRED_NAMES:
        monkeypatch.setenv(name, environment[name])


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_missing_setting_stops_start_up_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^Invalid setting {name}: Field required$"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/aplomb"),
        ("JWT_SECRET", "too-short"),
        ("PUBLIC_URL", "http://aplomb.example.com"),
        ("SMTP_URL", "https://mail.example.com"),
        ("MAIL_FROM", "no-at-sign"),
        ("POSE_MODEL_PATH", "missing.tflite"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^Invalid setting {name}: ") as error:
        load_settings(Settings)
    assert value not in str(error.value)


def test_public_url_may_be_http_on_loopback(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "http://127.0.0.1:8000/")

    assert load_settings(Settings).build_public_url("/open/home") == "http://127.0.0.1:8000/open/home"
