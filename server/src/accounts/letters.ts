import { MINUTE } from '@pomona/protocol';
import type { Letter } from '../mail/letter';
import { formLink } from '../web/links';
import { CODE_LIFETIME } from './codes';

const WORDING = {
  sign_in: {
    form: 'code',
    subject: 'Sign in to Pomona',
    instruction: 'Enter this code in the app, or use the link to sign in from your browser.',
    label: 'Sign in',
  },
  recovery: {
    form: 'recover',
    subject: 'Reset your Pomona password',
    instruction:
      'Enter this code in the app, or use the link, to choose a new password. Your other devices will be signed out.',
    label: 'Choose a new password',
  },
} as const;

export type MailedPurpose = keyof typeof WORDING;

export function codeLetter(
  publicUrl: string,
  purpose: MailedPurpose,
  fields: { email: string; code: string },
): Letter {
  const { form, subject, instruction, label } = WORDING[purpose];
  const minutes = CODE_LIFETIME[purpose] / MINUTE;
  return {
    subject,
    paragraphs: [instruction],
    code: fields.code,
    link: { label, url: formLink(publicUrl, form, fields) },
    footnote: `It works once, within ${minutes} minutes. If you didn’t ask for it, ignore this email: nothing changes without it.`,
  };
}
