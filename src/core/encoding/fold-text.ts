/** Removes letter case and accents, so that "CAFÉ" and "cafe" compare as equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
