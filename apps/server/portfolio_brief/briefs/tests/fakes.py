import io
import wave
from dataclasses import dataclass, field

from django.test import TestCase
from kombu.exceptions import OperationalError


class SilentSynthesizer:
    def synthesize(self, text, language):
        output = io.BytesIO()
        with wave.open(output, "wb") as wav:
            wav.setparams((1, 2, 22050, 0, "NONE", ""))
            wav.writeframes(bytes(4410))
        return output.getvalue()


@dataclass
class Message:
    task: object
    args: tuple
    options: dict

    def deliver(self):
        with run_commit_hooks():
            self.task(*self.args)


@dataclass
class FakeBroker:
    """Holds published messages until a test delivers them."""

    messages: list = field(default_factory=list)
    is_down: bool = False

    def publish(self, task, args=(), kwargs=None, **options):
        if self.is_down:
            raise OperationalError("The broker refused the connection.")
        self.messages.append(Message(task, tuple(args), options))

    def deliver_next(self):
        self.messages.pop(0).deliver()

    def deliver_all(self):
        while self.messages:
            self.deliver_next()


def run_commit_hooks():
    return TestCase.captureOnCommitCallbacks(execute=True)
