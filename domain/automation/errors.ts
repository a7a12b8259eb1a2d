export type AutomationErrorCode = 'conflictingSettings' | 'fileNotSupplied' | 'purchaseRequired';
