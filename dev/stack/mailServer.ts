import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../../functions/src/core/dependencies';
import { HOST } from '../addresses';
import type { RunningServer } from './httpServer';

export interface MailServer extends RunningServer {
  /** Oldest first. */
  messages: MailMessage[];
  setFailing(isFailing: boolean): void;
}

export async function startMailServer(port: number): Promise<MailServer> {
  const messages: MailMessage[] = [];
  let isFailing = false;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(isFailing ? new Error('injected SMTP failure') : undefined),
    async onData(stream, session, callback) {
      const {
        subject = '',
        text = '',
        html = '',
      } = await PostalMime.parse(await buffer(stream));
      messages.push({
        to: session.envelope.rcptTo[0].address,
        subject,
        text,
        html,
      });
      callback();
    },
  });
  const server = smtpServer.listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `smtp://${HOST}:${(server.address() as AddressInfo).port}`,
    messages,
    setFailing(value) {
      isFailing = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
