import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Compares two secrets of any length in constant time. */
export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashToken(first)),
    Buffer.from(hashToken(second)),
  );
}

/** Returns the empty string when the request has no bearer token. */
export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
