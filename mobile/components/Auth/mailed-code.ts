export const MAILED_CODE_INPUT = { inputMode: 'numeric', autoComplete: 'one-time-code' } as const;
