from aplomb.errors import ApiError


class PhotoTooLargeError(ApiError):
    status = 413
    code = "photo_too_large"
    message = "`file` exceeds 15 MB or 50 megapixels."


class InvalidImageError(ApiError):
    status = 415
    code = "invalid_image"
    message = "`file` is not a readable JPEG or PNG image."


class UploadCancelledError(ApiError):
    status = 400
    code = "upload_cancelled"
    message = "The client disconnected before the photo was stored."
