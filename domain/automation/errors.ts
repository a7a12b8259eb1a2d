export type AutomationErrorCode = never;
