export const MAX_NAME_LENGTH = 24;

/** Aliases and groups are stored in this form, so that case and stray spaces never matter. */
export function normalizeName(text: string): string {
  return text.trim().normalize('NFC').toLowerCase();
}

/** One word that starts with a letter or digit. A comma would split a list of apps. */
export function isName(name: string): boolean {
  return name.length <= MAX_NAME_LENGTH && /^[\p{L}\p{N}][^\s,[\]]*$/u.test(name);
}
