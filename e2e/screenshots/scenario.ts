import type { Language, LocalizedText } from '@sparegryde/domain/schemas/common';
import type { Page } from 'playwright-core';
import type { TestBackend } from '../support/test-backend';

export interface ScenarioContext {
  /** A backend of this scenario's own, with no data and no imported flyers. */
  backend: TestBackend;
  language: Language;
  /** Returns the text in the language of this run. */
  localize(text: LocalizedText): string;
  /** Opens the app, signed in as `email` when it is given. */
  openApp(email?: string): Promise<Page>;
  /** Saves the current screen in every variant of width, colour scheme and text size. */
  capture(page: Page, screenName: string): Promise<void>;
}

/** A module in scenarios/ exports one or more of these. Each runs once per language. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
