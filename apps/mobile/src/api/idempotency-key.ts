/** An `Idempotency-Key` value. It only has to differ from the same user's other recent keys. */
export function createIdempotencyKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
