/** Measures accuracy on the corpus in `directory`, or returns null when the directory holds no corpus of its kind. */
export type Evaluation = (directory: string) => Promise<string | null>;
