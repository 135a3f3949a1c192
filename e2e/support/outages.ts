import { POSTGRES } from '../../backend/test/support/community';

/** For `test.use`: a database that outlasts `community.stop()` and `community.start()`. */
export const RESTARTABLE = {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  variables: ({}, use, testInfo) => use(POSTGRES ? {} : { DATA_DIR: testInfo.outputPath('data') }),
};

/**
 * Stands between a page and the server's sockets, from its next load on. While `down` is set no
 * socket opens, and while `deaf` is set the page hears nothing. `cut()` drops the open ones,
 * and `ping()` brings the server's next heartbeat forward.
 */
export async function tapSockets(page) {
  const open = [];
  const line = {
    down: false,
    deaf: false,
    /** Whether the server has admitted a socket. */
    connected: false,
    ping: () => open.forEach(socket => socket.send('2')),
    cut: () => Promise.all(open.splice(0).map(socket => socket.close())),
  };
  await page.routeWebSocket(/socket\.io/, socket => {
    if (line.down) return socket.close();
    open.push(socket);
    socket.connectToServer().onMessage(frame => {
      line.connected ||= frame.startsWith('40');
      if (!line.deaf) socket.send(frame);
    });
  });
  return line;
}
