from tarazu.sync.schemas import Rejection, RejectionCode


class ChangeRejectedError(Exception):
    """`message` reaches the member who pushed, so it must not contain stored values."""

    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.rejection = Rejection(code=code, message=message)
