import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Request headers with one `Idempotency-Key` for as long as the calling form is mounted, so that
 * saving again after a timeout creates nothing twice.
 */
export function useIdempotencyHeaders() {
  const [headers] = useState(() => ({ 'Idempotency-Key': randomUUID() }));
  return headers;
}
