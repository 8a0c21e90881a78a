import os
import signal

from longtail.process_pool import ProcessPool


def test_pool_replaces_a_process_that_was_killed():
    pool = ProcessPool(1)
    killed_pid = pool.run_function(os.getpid)
    os.kill(killed_pid, signal.SIGKILL)

    assert pool.run_function(os.getpid) not in (killed_pid, os.getpid())
