import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './suiteEnvironment.mjs';

function decodeQuotedPrintable(text) {
  const bytes = text
    .replace(/=\r\n/g, '')
    .replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').toString();
}

function decodeBase64(text) {
  return Buffer.from(text, 'base64').toString();
}

/** Decodes the RFC 2047 words that carry a non-ASCII header. */
function decodeHeader(value) {
  return value.replace(/=\?UTF-8\?([BQ])\?(.*?)\?=\s*/g, (_, encoding, word) =>
    encoding === 'B' ? decodeBase64(word) : decodeQuotedPrintable(word.replaceAll('_', ' ')),
  );
}

/** Parses a single-part text message, the only kind that the functions send. */
function parseMessage(message) {
  const bodyIndex = message.indexOf('\r\n\r\n');
  const headers = message.slice(0, bodyIndex).replace(/\r\n\s+/g, ' ');
  const getHeader = (name) => new RegExp(`^${name}: (.*)$`, 'im').exec(headers)?.[1] ?? '';
  const decoders = { base64: decodeBase64, 'quoted-printable': decodeQuotedPrintable };
  const decodeBody = decoders[getHeader('Content-Transfer-Encoding')] ?? String;

  return {
    subject: decodeHeader(getHeader('Subject')),
    text: decodeBody(message.slice(bodyIndex)).replaceAll('\r\n', '\n').trim(),
  };
}

/** Calls `onEmail({ to, subject, text })` for each message. Returns a function that stops the server. */
export async function startSmtpServer(port, onEmail) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      onEmail({ to: session.envelope.rcptTo[0].address, ...parseMessage(await readText(stream)) });
      callback();
    },
  });
  await new Promise((resolve, reject) => server.on('error', reject).listen(port, LOOPBACK_HOST, resolve));
  return () => new Promise((resolve) => server.close(resolve));
}
