import { hash, randomBytes } from 'node:crypto';

/** 32 URL-safe characters holding 192 random bits. */
export const randomToken = () => randomBytes(24).toString('base64url');

/** What is stored in a token's place. */
export const digestOf = (secret: string) => hash('sha256', secret, 'base64url');
