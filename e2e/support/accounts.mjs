import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';

export const PLAYER_EMAIL = 'jogador@temquadra.test';
export const OWNER_EMAIL = 'dono@temquadra.test';

/** Tests in a worker share a server, so a test that changes an account needs its own address. */
export function createUniqueEmail() {
  return `jogador-${randomBytes(4).toString('hex')}@temquadra.test`;
}

/** Waits for a sign-in e-mail to `email` and returns the code in the newest one. */
export async function readSignInCode(control, email) {
  let code;
  await expect(async () => {
    const emails = await control.listEmails(email);
    code = emails.map(({ text }) => text.match(/\b\d{6}\b/)?.[0]).find(Boolean);
    expect(code, `sign-in code sent to ${email}`).toBeDefined();
  }).toPass({ timeout: 30_000 });
  return code;
}
