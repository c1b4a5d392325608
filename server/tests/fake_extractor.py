class FakeExtractor:
    """Returns `outputs` in order, and repeats the last one."""

    def __init__(self, *outputs):
        self.outputs = list(outputs)
        self.requests = []

    def extract_items(self, request):
        self.requests.append(request)
        return self.outputs.pop(0) if len(self.outputs) > 1 else self.outputs[0]
