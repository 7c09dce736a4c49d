DEFAULT_REQUEST = {
    "sex": "m",
    "age": 30,
    "heightCm": 180,
    "weightKg": 80,
    "targetWeightKg": 72,
    "focus": "definition",
    "sessionsPerWeek": 4,
    "months": 3,
}


async def post_projection(trainee, **fields):
    return await trainee.client.post("/projection", json=DEFAULT_REQUEST | fields)


async def create_projection(trainee, **fields):
    """Return the body of the 200 response of `post_projection`."""
    response = await post_projection(trainee, **fields)
    assert response.status_code == 200, response.text
    return response.json()
