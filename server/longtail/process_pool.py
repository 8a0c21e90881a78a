"""Runs CPU-bound functions outside the web process, where they would stall every socket."""

import multiprocessing
import os
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from threading import Thread
from typing import ParamSpec, TypeVar

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


def exit_with_parent() -> None:
    """Without this, a pool process outlives a web process that was killed."""

    def wait_and_exit() -> None:
        if parent := multiprocessing.parent_process():
            parent.join()
            os._exit(0)

    Thread(target=wait_and_exit, daemon=True).start()


class ProcessPool:
    """Starts its processes on first use, and replaces them after one has died."""

    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        self._executor: ProcessPoolExecutor | None = None

    def get_executor(self) -> ProcessPoolExecutor:
        if self._executor is None:
            # A forked child would inherit the gevent loop and the database connections.
            context = multiprocessing.get_context("spawn")
            self._executor = ProcessPoolExecutor(self._process_count, context, exit_with_parent)
        return self._executor

    def run_function(
        self,
        function: Callable[ParametersT, ResultT],
        *args: ParametersT.args,
        **kwargs: ParametersT.kwargs,
    ) -> ResultT:
        executor = self.get_executor()
        try:
            return executor.submit(function, *args, **kwargs).result()
        except BrokenProcessPool:
            if self._executor is executor:
                self._executor = None
            return self.get_executor().submit(function, *args, **kwargs).result()
