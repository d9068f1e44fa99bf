export interface Choice<Value extends string | number> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several values. */
export interface ChoiceGroupProps<Value extends string | number> {
  /** Names the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
