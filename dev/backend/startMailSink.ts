import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import { listen, LOOPBACK_HOST } from "./listen";

export interface ReceivedMail {
  subject?: string;
  text?: string;
}

interface MailSink {
  smtpPort: number;
  inboxUrl: string;
  stop: () => void;
}

/** An SMTP server that delivers nothing. `GET inboxUrl` returns what it received as JSON. */
export async function startMailSink(inboxPort: number): Promise<MailSink> {
  const messages: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: async (stream, _session, acknowledge) => {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      messages.push({ subject, text });
      acknowledge();
    },
  });
  const inbox = createServer((_request, response) => {
    response.setHeader("Content-Type", "application/json").end(JSON.stringify(messages, null, 2));
  });
  return {
    inboxUrl: `http://${LOOPBACK_HOST}:${await listen(inbox, inboxPort, LOOPBACK_HOST)}`,
    smtpPort: await listen(smtp.server, 0, LOOPBACK_HOST),
    stop: () => {
      smtp.close();
      inbox.close().closeAllConnections();
    },
  };
}
