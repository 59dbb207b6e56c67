/** Reported with HTTP 200, as MediaWiki does. */
export class MediaWikiError extends Error {
  constructor(
    readonly code: string,
    info: string,
    readonly details: object = {},
  ) {
    super(info);
  }
}

const MAX_VALUE_COUNT = 50;

/** The parameters of one request, and the warnings and continuation it earns. */
export class ApiCall {
  readonly continuation: Record<string, number> = {};
  private readonly warnings: Record<string, { warnings: string }> = {};
  private readonly unreadNames: Set<string>;

  constructor(readonly url: URL) {
    this.unreadNames = new Set(url.searchParams.keys());
  }

  getText(name: string): string | undefined {
    this.unreadNames.delete(name);
    return this.url.searchParams.get(name) ?? undefined;
  }

  getRequiredText(name: string): string {
    const text = this.getText(name);
    if (!text) {
      throw new MediaWikiError(
        'missingparam',
        `The "${name}" parameter must be set.`,
      );
    }
    return text;
  }

  /** A flag is set whenever it is present, whatever its value. */
  hasFlag(name: string): boolean {
    return this.getText(name) !== undefined;
  }

  getList(name: string): string[] | undefined {
    const values = this.getText(name)?.split('|').filter(Boolean);
    if (values && values.length > MAX_VALUE_COUNT) {
      throw new MediaWikiError(
        'toomanyvalues',
        `Too many values supplied for parameter "${name}". The limit is ${MAX_VALUE_COUNT}.`,
      );
    }
    return values;
  }

  getInteger(name: string, defaultValue: number): number {
    const value = Number(this.getText(name) ?? defaultValue);
    if (!Number.isInteger(value)) {
      throw new MediaWikiError(
        'badinteger',
        `Invalid value "${this.getText(name)}" for integer parameter "${name}".`,
      );
    }
    return value;
  }

  getLimit(name: string, defaultLimit: number, maxLimit: number): number {
    return this.getText(name) === 'max'
      ? maxLimit
      : Math.min(this.getInteger(name, defaultLimit), maxLimit);
  }

  /** Applies a module's limit, and records a continuation for the remainder. */
  selectBatch<Item>(prefix: string, items: Item[], limit: number): Item[] {
    const offset = this.getInteger(`${prefix}continue`, 0);
    if (offset + limit < items.length) {
      this.continuation[`${prefix}continue`] = offset + limit;
    }
    return items.slice(offset, offset + limit);
  }

  addWarning(moduleName: string, text: string): void {
    this.warnings[moduleName] = { warnings: text };
  }

  /** Call last: a parameter that no module has read is unrecognized. */
  collectWarnings(): object | undefined {
    if (this.unreadNames.size > 0) {
      this.addWarning(
        'main',
        `Unrecognized parameters: ${[...this.unreadNames].join(', ')}.`,
      );
    }
    return Object.keys(this.warnings).length > 0 ? this.warnings : undefined;
  }
}
