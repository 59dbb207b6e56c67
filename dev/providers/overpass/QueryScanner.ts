export class QuerySyntaxError extends Error {}

/** Consumes a query from left to right, skipping whitespace between tokens. */
export class QueryScanner {
  private remainingText: string;

  constructor(query: string) {
    this.remainingText = query.trim();
  }

  get isAtEnd(): boolean {
    return this.remainingText === '';
  }

  /** Returns the capture groups if the remaining text starts with `pattern`. */
  acceptToken(pattern: RegExp): string[] | undefined {
    const match = new RegExp(pattern, 'y').exec(this.remainingText);
    if (!match) {
      return undefined;
    }
    this.remainingText = this.remainingText.slice(match[0].length).trimStart();
    return match.slice(1);
  }

  expectToken(pattern: RegExp): string[] {
    const groups = this.acceptToken(pattern);
    if (!groups) {
      throw new QuerySyntaxError(
        `${pattern} expected - '${this.remainingText.slice(0, 40)}' found.`,
      );
    }
    return groups;
  }

  /** Reads a quoted string, or a bare word, which cannot contain a colon. */
  readString(): string {
    const [quoted, bare] = this.expectToken(/"((?:[^"\\]|\\.)*)"|(\w+)/);
    return bare ?? quoted.replace(/\\(["\\])/g, '$1');
  }
}
