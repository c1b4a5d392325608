import os
import subprocess
import sys
from functools import partial

import psutil
import pytest

from gatepost.documents import limits
from gatepost.documents.isolation import ReaderProcessError, read_document_isolated, run_isolated
from gatepost.documents.model import InputFile, UnreadableDocumentError
from tests.documents.builders import NOTICE, create_picture, encode_image, flatten_text

TIMEOUT_SECONDS = 60


def is_sleeping(pid):
    try:
        return psutil.Process(pid).status() == psutil.STATUS_SLEEPING
    except psutil.NoSuchProcess:
        return False


def test_result_is_returned_from_the_subprocess():
    files = [InputFile("notice.png", encode_image(create_picture()))]

    assert flatten_text(read_document_isolated("photo", files, "UTC").document) == NOTICE


def test_unreadable_file_keeps_its_error_type():
    with pytest.raises(UnreadableDocumentError, match="damaged"):
        read_document_isolated("pdf", [InputFile("letter.pdf", b"%PDF-1.7")], "UTC")


def test_crash_is_retryable():
    with pytest.raises(ReaderProcessError, match="exited with code 3"):
        run_isolated(partial(os._exit, 3), TIMEOUT_SECONDS)


def test_unexpected_error_does_not_quote_the_source():
    with pytest.raises(ReaderProcessError, match="ValueError") as error:
        run_isolated(partial(int, "private text"), TIMEOUT_SECONDS)

    assert "private text" not in str(error.value)


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces RLIMIT_AS")
def test_allocation_past_the_memory_limit_is_retryable():
    with pytest.raises(ReaderProcessError, match="MemoryError"):
        run_isolated(partial(bytes, 2 * limits.READ_MEMORY_BYTES), TIMEOUT_SECONDS)


def test_timeout_also_kills_child_processes(tmp_path):
    command = ["sh", "-c", "echo $$ > pid; exec sleep 60"]

    with pytest.raises(ReaderProcessError, match="timeout_seconds"):
        run_isolated(partial(subprocess.run, command, cwd=tmp_path), timeout_seconds=4)

    assert not is_sleeping(int((tmp_path / "pid").read_text()))


def test_modules_for_the_api_and_listener_import_no_document_library():
    modules = ["isolation", "limits", "file_types", "mail.summary", "mail.confirmation"]
    imports = ", ".join(f"gatepost.documents.{module}" for module in modules)
    output = subprocess.check_output(
        [sys.executable, "-c", f"import sys, {imports}; print(*sys.modules)"], text=True
    )

    assert set(output.split()).isdisjoint({"PIL", "cv2", "numpy", "pypdfium2", "lxml", "docx"})
