import type { Page } from '@playwright/test';

/** One state of one screen, reached as a user would from the hub. */
export type Scene = {
  name: string;
  hasDemoData?: boolean;
  arrange(page: Page): Promise<void>;
};
