class FakeMailSender:
    """Records each message, or raises `error` when it is set."""

    def __init__(self):
        self.messages = []
        self.error = None

    def send_message(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)
