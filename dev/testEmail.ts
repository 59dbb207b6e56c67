export function createTestEmail(): string {
  return `walker-${crypto.randomUUID().slice(0, 8)}@example.com`;
}
