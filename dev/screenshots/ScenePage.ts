import { join } from 'node:path';
import type { Page, ViewportSize } from 'playwright-core';
import { PhonePage } from '../browser/PhonePage';
import type { ColorScheme, Language, Preferences } from '@hereabouts/contracts';

export interface Variant {
  name: string;
  colorScheme: ColorScheme;
  language: Language;
  textSize: Preferences['textSize'];
  viewport: ViewportSize;
}

const LIGHT_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  language: 'en',
  textSize: 'normal',
  viewport: { width: 390, height: 844 },
};

export const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  { ...LIGHT_VARIANT, name: 'dark', colorScheme: 'dark' },
  {
    ...LIGHT_VARIANT,
    name: 'german-xl',
    language: 'de',
    textSize: 'extraLarge',
    viewport: { width: 360, height: 640 },
  },
];

/** Covers the sheet animation and the fade-in of photos. */
const ANIMATION_DURATION_MS = 600;

/** Each `scenes/<name>.ts` exports a `runScene` of this type. */
export type Scene = (phone: ScenePage) => Promise<void>;

export class ScenePage extends PhonePage {
  constructor(
    page: Page,
    readonly variant: Variant,
    private readonly outputDirectory: string,
  ) {
    super(page, variant.language);
  }

  override async signIn(email?: string): Promise<void> {
    await super.signIn(email);
    await this.page.evaluate(
      (textSize) =>
        window.phone.rootStore.stores?.preferences.updatePreferences({
          textSize,
        }),
      this.variant.textSize,
    );
  }

  async captureScreen(name: string): Promise<void> {
    await this.page.waitForFunction(() =>
      [...document.images].every(
        (image) => image.complete || image.loading === 'lazy',
      ),
    );
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({
      path: join(this.outputDirectory, this.variant.name, `${name}.png`),
    });
  }
}
