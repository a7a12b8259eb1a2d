/** The single purchase. */
export interface Entitlements {
  isUnlocked(): Promise<boolean>;
  /** Resolves to false when the store refuses. */
  purchase(): Promise<boolean>;
  /** Resolves to false when the store knows of no purchase. */
  restore(): Promise<boolean>;
}

/** The stores sell the app as a paid download, so whoever runs it has bought it. */
export const PAID_DOWNLOAD_ENTITLEMENTS: Entitlements = {
  isUnlocked: async () => true,
  purchase: async () => true,
  restore: async () => true,
};
