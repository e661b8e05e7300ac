/** A power symbol that reads as a fruit. The app and the icon script both draw it from here. */
export const mark = {
  box: 64,
  strokeWidth: 5.4,
  fruit: 'M22.2 24.7a18.5 18.5 0 1 0 19.6 0M32 18.5v20',
  leaf: 'M35.4 16.2C35.4 8.2 41 3 50.4 3c0 8-5.6 13.2-15 13.2Z',
} as const;
