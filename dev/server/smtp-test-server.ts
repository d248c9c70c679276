import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { MailMessage } from '@sparegryde/server/services/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../addresses';

export interface SmtpTestServer {
  url: string;
  stop(): Promise<void>;
}

/** Accepts every message and delivers none. A `port` of 0 selects a free port. */
export async function startSmtpTestServer(
  port: number,
  onMessage: (message: MailMessage) => void,
): Promise<SmtpTestServer> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo)
          onMessage({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(port, LOOPBACK_HOST);
  await once(socketServer, 'listening');
  return {
    url: `smtp://${LOOPBACK_HOST}:${(socketServer.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
