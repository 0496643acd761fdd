/** The stored form of a name: lower case, one Unicode form, and single plain spaces between words. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u0085\u200b]+/g, ' ')
    .trim();
}
