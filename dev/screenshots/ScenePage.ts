import { join } from 'node:path';
import type { ColorScheme, Language, Preferences } from '@hereabouts/contracts';
import type { Page, Request, ViewportSize } from 'playwright-core';
import { PhonePage } from '../browser/PhonePage';
import { findControlDefects } from './findControlDefects';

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
const IMAGE_TIMEOUT_MS = 30_000;

/** Each `scenes/<name>.ts` exports a `runScene` of this type. */
export type Scene = (phone: ScenePage) => Promise<void>;

export class ScenePage extends PhonePage {
  readonly controlDefects: string[] = [];
  private readonly pendingImageRequests = new Set<Request>();

  constructor(
    page: Page,
    readonly variant: Variant,
    private readonly outputDirectory: string,
  ) {
    super(page, variant.language);
    page.on('request', (request) => {
      if (request.resourceType() === 'image') {
        this.pendingImageRequests.add(request);
      }
    });
    page.on('requestfinished', (request) =>
      this.pendingImageRequests.delete(request),
    );
    page.on('requestfailed', (request) =>
      this.pendingImageRequests.delete(request),
    );
    // A reload abandons requests without either event.
    page.on('domcontentloaded', () => this.pendingImageRequests.clear());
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
    await this.waitForImages();
    await this.page.screenshot({
      path: join(this.outputDirectory, this.variant.name, `${name}.png`),
    });
    for (const defect of await findControlDefects(this.page)) {
      this.controlDefects.push(`${name}: ${defect}`);
    }
  }

  /** Also waits for animations. react-native-web loads images outside the DOM. */
  private async waitForImages(): Promise<void> {
    const deadlineMs = Date.now() + IMAGE_TIMEOUT_MS;
    let wasLoading: boolean;
    do {
      wasLoading = this.pendingImageRequests.size > 0;
      await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    } while (
      (wasLoading || this.pendingImageRequests.size > 0) &&
      Date.now() < deadlineMs
    );
  }
}
