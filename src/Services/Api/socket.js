import {io} from 'socket.io-client';

/**
 * Calls `listener({name, data})` for each event, and returns a function that disconnects.
 * The name `connection` means that events may have been missed, or that the server ended the session.
 */
export function connectSocket({apiUrl, token}, listener) {
  const socket = io(apiUrl, {
    path: '/api/v1/socket',
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
  });
  socket.onAny((name, data) => listener({name, data}));
  socket.on('connect', () => listener({name: 'connection'}));
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      listener({name: 'connection'});
    }
  });
  return () => socket.disconnect();
}
