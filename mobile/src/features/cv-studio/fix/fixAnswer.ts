import {
  containsPlaceholder,
  fillNumberTemplate,
  fixTextSchema,
  isChangePrompt,
  type CvFix,
  type CvVersion,
  type NumberAnswer,
  type NumberField,
  type NumberPrompt,
} from '@kerteriz/shared/cv-studio';
import { parseAmount } from '@kerteriz/shared/pay';
import { foldText } from '@kerteriz/shared/text';

/** What the user has entered in the fix sheet. */
export interface FixInput extends Partial<Record<NumberField, string>> {
  /** The chosen placement of a keyword. */
  lineId?: string;
  /** Set once the user edits the suggestion as free text. */
  editedText?: string;
}

export type NumberErrors = Partial<Record<NumberField, 'required' | 'notANumber' | 'notLower' | 'notHigher'>>;
export type TextError = 'placeholder' | 'unchanged' | 'invalidText';

export interface FixAnswer {
  lineId: string;
  /** Empty when the fix inserts a line. */
  originalText: string;
  text: string;
  isEditing: boolean;
  scoreGain: number;
  numberErrors: NumberErrors;
  textError: TextError | undefined;
  isValid: boolean;
}

export function listNumberFields(prompt: NumberPrompt): NumberField[] {
  return isChangePrompt(prompt) ? ['before', 'after'] : ['value'];
}

/** Reads `1.200`, `2,5`, `850 bin` or `9 gün`. Only the result of a decrease may be zero. */
export function parseNumbers(prompt: NumberPrompt, input: FixInput): { numbers: NumberAnswer; errors: NumberErrors } {
  const numbers: NumberAnswer = {};
  const errors: NumberErrors = {};
  for (const field of listNumberFields(prompt)) {
    const text = foldText(input[field] ?? '')
      .replace(foldText(prompt.unit), '')
      .trim();
    const value = parseAmount(text);
    if (value === undefined || (value === 0 && field !== 'after')) errors[field] = text ? 'notANumber' : 'required';
    else numbers[field] = value;
  }
  const { before, after } = numbers;
  if (before !== undefined && after !== undefined) {
    if (prompt.type === 'decrease' && after >= before) errors.after = 'notLower';
    if (prompt.type === 'increase' && after <= before) errors.after = 'notHigher';
  }
  return { numbers, errors };
}

function findTextError({ operation }: CvFix, text: string, originalText: string): TextError | undefined {
  if (containsPlaceholder(text, originalText)) return 'placeholder';
  if (!text.trim() || (operation.type === 'replace' && text.trim() === originalText)) return 'unchanged';
  return fixTextSchema.safeParse(text).success ? undefined : 'invalidText';
}

/** Returns the line that accepting `fix` with `input` would save, and what still prevents that. */
export function resolveFixAnswer(cv: CvVersion, fix: CvFix, input: FixInput): FixAnswer {
  const { lineId, suggestion, scoreGain } =
    fix.keyword?.placements.find((placement) => placement.lineId === input.lineId) ?? fix;
  const originalText = fix.operation.type === 'insert' ? '' : (cv.lines.find(({ id }) => id === lineId)?.text ?? '');
  const isEditing = input.editedText !== undefined || (!fix.hasRewrite && !fix.keyword);
  const prompt = isEditing ? undefined : fix.numberPrompt;
  const { numbers, errors: numberErrors } = prompt ? parseNumbers(prompt, input) : { numbers: {}, errors: {} };
  const text = prompt
    ? fillNumberTemplate(suggestion, numbers, prompt.type, cv.language)
    : (input.editedText ?? suggestion);
  const textError = findTextError(fix, text, originalText);
  const isValid = !textError && Object.keys(numberErrors).length === 0;
  return { lineId, originalText, text, isEditing, scoreGain, numberErrors, textError, isValid };
}
