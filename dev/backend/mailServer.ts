import { once } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { DevAddress } from '../address';
import { type RunningServer, startHttpServer } from '../servers/httpServer';
import { extractSignInCode, type Mail } from './mailbox';

/**
 * Accepts mail on `ports.smtp`, prints its sign-in code, and serves each recipient's mail on `ports.mailbox`.
 * It refuses a recipient under the reserved domain `.invalid`, as a real server refuses an unknown domain.
 */
export async function startMailServer({ host, ports }: DevAddress): Promise<RunningServer> {
  const mails: Mail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _, callback) {
      callback(address.endsWith('.invalid') ? new Error(`recipient "${address}" does not exist`) : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { recipient: envelope.rcptTo[0].address, subject, text };
        mails.push(mail);
        console.log(`Sign-in code for ${mail.recipient}: ${extractSignInCode(mail)}`);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(ports.smtp, host), 'listening');
  smtpServer.on('error', (error) => console.error(error));

  const mailboxApp = express().get('/:recipient', (request, response) => {
    response.json(mails.filter(({ recipient }) => recipient === request.params.recipient));
  });
  const mailboxServer = await startHttpServer(mailboxApp, host, ports.mailbox);

  return {
    async stop() {
      await mailboxServer.stop();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
