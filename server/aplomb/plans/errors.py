from aplomb.errors import ApiError


class PlanNotFoundError(ApiError):
    status = 404
    code = "plan_not_found"
    message = "The plan does not exist."
