FIXED_CODE = "12345678"


def get_fixed_code() -> str:
    return FIXED_CODE
