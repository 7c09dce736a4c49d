{% extends "page.html" %}
{% block action %}
<form method="post"><button class="button">{{ text.button }}</button></form>
{% endblock %}
