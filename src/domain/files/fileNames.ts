const MAX_STEM_LENGTH = 40;

/**
 * Reduces `title` to ASCII letters, digits and hyphens, because share sheets
 * parse a path as a URL. Uses `fallbackStem` when nothing is left.
 */
export function createFileStem(title: string, fallbackStem: string): string {
  const stem = title
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return stem || fallbackStem;
}
