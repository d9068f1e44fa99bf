import { useAccount } from '../../services/session/useAccount';
import { useDraft } from '../../services/storage/useDraft';

export type DraftUpdater<Value> = (update: (current: Value) => Value) => void;

/** `useDraft` with functional updates, so that a late callback such as Undo keeps the edits made before it runs. */
export function useUpdatableDraft<Value>(
  name: string,
  defaultValue: Value,
): [value: Value, updateValue: DraftUpdater<Value>, clearValue: () => void, getValue: () => Value] {
  const { draftStore } = useAccount();
  const [value, setValue, clearValue] = useDraft(name, defaultValue);
  const getValue = (): Value => (draftStore.getState().drafts[name] as Value | undefined) ?? defaultValue;
  return [value, (update) => setValue(update(getValue())), clearValue, getValue];
}
