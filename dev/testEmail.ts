export const TEST_REVIEWER_EMAIL = 'reviewer@example.com';

export function createTestEmail(): string {
  return `walker-${crypto.randomUUID().slice(0, 8)}@example.com`;
}
