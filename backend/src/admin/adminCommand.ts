import type { Dependencies } from '../dependencies.ts';

export interface AdminCommand {
  name: string;
  /** The names of the required arguments, such as `['EMAIL', 'PLAN']`. */
  parameters: string[];
  summary: string;
  /** Returns the text to print. Throws an OperatorError for bad input. */
  run(dependencies: Dependencies, ...values: string[]): Promise<string>;
}
