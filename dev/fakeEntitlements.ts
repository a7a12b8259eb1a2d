import type { Entitlements } from '@/services/device/Entitlements';

/** In every mode but the first the app is locked. `locked` then grants a purchase; `slow` never answers. */
export const FAKE_PURCHASE_MODES = ['unlocked', 'locked', 'refused', 'slow'] as const;

export class FakeEntitlements implements Entitlements {
  mode: (typeof FAKE_PURCHASE_MODES)[number] = 'unlocked';

  async isUnlocked(): Promise<boolean> {
    return this.mode === 'unlocked';
  }

  async purchase(): Promise<boolean> {
    if (this.mode === 'slow') return new Promise(() => undefined);
    if (this.mode === 'locked') this.mode = 'unlocked';
    return this.isUnlocked();
  }

  restore(): Promise<boolean> {
    return this.purchase();
  }
}
