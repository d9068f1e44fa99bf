export interface ComponentScore<Evidence> {
  /** The share of the component's points that the CV earns, from 0 to 1. */
  ratio: number;
  evidence: Evidence;
}
