export const CODE_LENGTH = 6;

/** Returns the digits typed so far, or the code within pasted text such as a whole email. */
export function extractCode(text: string): string {
  const candidate = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/.exec(text)?.[1] ?? text;
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
