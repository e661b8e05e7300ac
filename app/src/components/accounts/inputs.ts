import { LIMITS } from '@pomona/protocol';

/** The keypad and autofill of each kind of field that the account forms share. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export const emailInput = {
  ...verbatim,
  name: 'email',
  label: 'Email',
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoComplete: 'email',
} as const;

export const passwordInput = {
  ...verbatim,
  name: 'password',
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const newPasswordInput = {
  ...passwordInput,
  label: 'New password',
  hint: `At least ${LIMITS.passwordMin} characters.`,
  autoComplete: 'new-password',
} as const;

export const displayNameInput = {
  name: 'displayName',
  label: 'Name',
  autoCapitalize: 'words',
  autoComplete: 'name',
} as const;

export const codeInput = {
  name: 'code',
  label: 'Code',
  mono: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'one-time-code',
} as const;
