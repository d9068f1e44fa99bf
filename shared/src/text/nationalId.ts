// A national ID is a standalone run of 11 digits that does not start with 0. A leading 0 or + marks a phone number.
const CANDIDATE_PATTERN = /(?<![\d+])[1-9]\d{10}(?!\d)/g;
// People also type the number in groups, such as "100 000 001 46".
const GROUPED_CANDIDATE_PATTERN = /(?<![\d+]|\d[ .-])[1-9](?:[ .-]?\d){10}(?![ .-]?\d)/g;
const IDENTIFIER_PREFIX_PATTERN = /[\p{L}/=_]$|[\p{L}\d]-$/u;

function hasValidCheckDigits(candidate: string): boolean {
  const digits = [...candidate.replace(/\D/g, '')].map(Number);
  const sumDigits = (...indexes: number[]): number => indexes.reduce((sum, index) => sum + (digits[index] ?? 0), 0);
  const oddSum = sumDigits(0, 2, 4, 6, 8);
  const evenSum = sumDigits(1, 3, 5, 7);
  const tenthDigit = (((7 * oddSum - evenSum) % 10) + 10) % 10;
  return digits[9] === tenthDigit && digits[10] === (oddSum + evenSum + tenthDigit) % 10;
}

/** Returns true when the digits at `index` are part of a URL or a longer identifier. */
function isInsideIdentifier(text: string, index: number): boolean {
  const prefix = text.slice(Math.max(0, index - 2), index);
  return IDENTIFIER_PREFIX_PATTERN.test(prefix) || /\p{L}/u.test(text.charAt(index + 11));
}

/**
 * Replaces every standalone 11-digit number. Digits that are grouped or attached to a word are replaced
 * only when their check digits are valid, so that amounts and URLs survive.
 */
export function removeNationalIds(text: string, replacement = ''): string {
  return text
    .replace(CANDIDATE_PATTERN, (candidate: string, index: number) =>
      !isInsideIdentifier(text, index) || hasValidCheckDigits(candidate) ? replacement : candidate,
    )
    .replace(GROUPED_CANDIDATE_PATTERN, (candidate) => {
      const isAmount = /^\d\d([ .]\d{3}){3}$/.test(candidate);
      return !isAmount && hasValidCheckDigits(candidate) ? replacement : candidate;
    });
}

export function containsNationalId(text: string): boolean {
  return removeNationalIds(text) !== text;
}
