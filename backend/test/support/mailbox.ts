import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback. `linksFor(address)` lists the links mailed there, oldest first. */
export async function startMailbox() {
  const letters = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce') ? new Error(`No mailbox ${address}`) : undefined),
    onData(stream, _session, done) {
      simpleParser(stream).then(letter => done(void letters.push(letter)), done);
    },
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    letters,
    linksFor: address =>
      letters.filter(({ to }) => to.text === address).map(({ text }) => /http\S+/.exec(text)[0]),
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
