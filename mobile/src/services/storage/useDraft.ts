import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../session/useAccount';

/** Like `useState`, but kept on the phone under `name` until it is cleared or the user signs out. */
export function useDraft<Value>(
  name: string,
  defaultValue: Value,
): [value: Value, setValue: (value: Value) => void, clearValue: () => void] {
  const { draftStore } = useAccount();
  const value = useStore(draftStore, (state) => state.drafts[name] as Value | undefined);
  const setValue = useCallback(
    (newValue?: Value) => void draftStore.getState().setDraft(name, newValue),
    [draftStore, name],
  );
  const clearValue = useCallback(() => setValue(), [setValue]);
  return [value ?? defaultValue, setValue, clearValue];
}
