from tests.photos.images import encode_image, open_render


async def post_photo(trainee, content=None, **fields):
    """Call `POST /photos`, by default with a readable day-one photo."""
    content = encode_image(open_render(), quality=88) if content is None else content
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await trainee.client.post("/photos", data={"kind": "dayOne"} | fields, files=files)


async def upload_photo(trainee, content=None, **fields):
    """Return the body of the 200 response of `post_photo`."""
    response = await post_photo(trainee, content, **fields)
    assert response.status_code == 200, response.text
    return response.json()
