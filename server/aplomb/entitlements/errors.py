from aplomb.errors import ApiError


class EntitlementRequiredError(ApiError):
    status = 402
    code = "entitlement_required"
    message = "This feature needs a subscription or a pass."


class EntitlementExpiredError(ApiError):
    status = 402
    code = "entitlement_expired"
    message = "The subscription or pass has expired."


class InvalidReceiptError(ApiError):
    status = 400
    code = "invalid_receipt"
    message = "The receipt cannot be verified."


class ReceiptAlreadyUsedError(ApiError):
    status = 409
    code = "receipt_already_used"
    message = "The receipt's transaction belongs to another account."


class TrialAlreadyUsedError(ApiError):
    status = 409
    code = "trial_already_used"
    message = "The account has already had its trial."
