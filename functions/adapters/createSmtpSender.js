import nodemailer from 'nodemailer';

/** Returns `sendEmail` for the server at `smtpUrl`, such as smtps://user:password@mail.example.com. */
export function createSmtpSender({ smtpUrl, from }) {
  const transport = nodemailer.createTransport(smtpUrl);

  return async function sendEmail({ to, subject, text }) {
    await transport.sendMail({ from, to, subject, text });
  };
}
