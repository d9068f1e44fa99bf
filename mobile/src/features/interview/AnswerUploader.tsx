export function AnswerUploader(): null {
  return null;
}
