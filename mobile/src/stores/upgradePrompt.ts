import type { Meter, PlanFeature } from '@kerteriz/shared/plans';
import { create } from 'zustand';

/** Why the upgrade sheet is open: a gated feature or an exhausted meter. */
export type UpgradeReason = { feature: PlanFeature } | { meter: Meter };

export const useUpgradePrompt = create<{ reason: UpgradeReason | null }>(() => ({ reason: null }));

export function openUpgradePrompt(reason: UpgradeReason): void {
  useUpgradePrompt.setState({ reason });
}

export function closeUpgradePrompt(): void {
  useUpgradePrompt.setState({ reason: null });
}
