import type { TFunction } from 'i18next';
import type { AppDriver } from '@/testing/AppDriver';

export interface ScenarioContext {
  /** Launched with an empty library. */
  app: AppDriver;
  /** In the language that the app shows. */
  t: TFunction;
  /** Saves the current screen in the light and the dark theme. */
  captureScreen(name: string): Promise<void>;
}

export type Scenario = (context: ScenarioContext) => Promise<void>;
