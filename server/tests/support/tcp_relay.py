"""A TCP relay whose connections a test can cut, to stand for an outage of a shared server."""

import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread


def shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


def forward_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    shut_down_socket(destination)


class RelayHandler(BaseRequestHandler):
    def handle(self):
        self.server.connections.append(self.request)
        if self.server.is_down:
            return
        with socket.create_connection(self.server.target_address) as target:
            Thread(target=forward_bytes, args=(target, self.request), daemon=True).start()
            forward_bytes(self.request, target)


class TcpRelay(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, target_address):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.target_address = target_address
        self.connections = []
        self.is_down = False
        Thread(target=self.serve_forever, daemon=True).start()

    @contextmanager
    def simulate_outage(self):
        self.is_down = True
        for connection in list(self.connections):
            shut_down_socket(connection)
        try:
            yield
        finally:
            self.is_down = False
