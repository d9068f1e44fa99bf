/** Joins as many whole `parts` as fit in `maxLength`, and skips empty ones. */
export function joinWithinLimit(parts: (string | undefined)[], separator: string, maxLength: number): string {
  return parts.reduce<string>((text, part) => {
    const longerText = [text, part].filter(Boolean).join(separator);
    return longerText.length <= maxLength ? longerText : text;
  }, '');
}
