/** Ignores case, accents and spaces, so that "la liga" finds "LaLiga" and "atletico" finds "Atlético". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();
}
