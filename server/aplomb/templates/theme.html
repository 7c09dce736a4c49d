{# The app's tokens. No font is downloaded, so each stack ends in faces that devices have. #}
{% set background = "#0a0a0a" %}
{% set card = "#121212" %}
{% set rule = "#262626" %}
{% set foreground = "#fafafa" %}
{% set muted = "#a3a3a3" %}
{% set accent = "#c6f42f" %}
{% set on_accent = "#121212" %}
{% set display_font = "'Bebas Neue', 'Avenir Next Condensed', sans-serif-condensed, 'Arial Narrow', 'Liberation Sans Narrow', Arial, sans-serif" | safe %}
{% set body_font = "'DM Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif" | safe %}
{% set mono_font = "'JetBrains Mono', Menlo, Consolas, monospace" | safe %}
