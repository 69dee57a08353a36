import type { DevAddress } from '../address';

export type Mail = { recipient: string; subject: string; text: string };

export function extractSignInCode(mail: Mail): string | undefined {
  return /^\d+$/m.exec(mail.text)?.[0];
}

/** Returns what the development mail server has received for `email`, oldest first. */
export async function readMails({ host, ports }: DevAddress, email: string): Promise<Mail[]> {
  const response = await fetch(`http://${host}:${ports.mailbox}/${encodeURIComponent(email)}`);
  return response.json();
}

/** Returns the newest code. The mail has arrived by the time the sign-in page asks for it. */
export async function readSignInCode(address: DevAddress, email: string): Promise<string> {
  const code = (await readMails(address, email)).map(extractSignInCode).at(-1);
  if (!code) throw new Error(`no sign-in code was mailed to "${email}"`);
  return code;
}
