const LICENCE_CLASS = '(a[12]?|b[1e]?|[cd]1?e?|e)';
const CLASS_PATTERN = new RegExp(
  `\\b(?!a class)${LICENCE_CLASS}\\W{1,2}(?:sinif|class|tipi|grubu|surucu)|(?:class|ehliyet|belgesi|licen[cs]e)\\W{1,3}${LICENCE_CLASS}\\b(?! (?:plus|must))`,
);

/** Returns the class of a driving licence, such as `B` in "B sınıfı ehliyet". */
export function findLicenceClass(foldedText: string): string | null {
  const match = CLASS_PATTERN.exec(foldedText);
  return (match?.[1] ?? match?.[2])?.toUpperCase() ?? null;
}
