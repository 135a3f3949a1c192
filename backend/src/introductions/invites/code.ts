import { randomInt } from 'node:crypto';

/** No 0, 1, I, L or O, which are mistaken for each other. Ten of these hold 49 random bits. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LENGTH = 10;

export const newCode = () =>
  Array.from({ length: LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

/** A code in any letter case, with any spaces or punctuation that came along with it. */
export const readCode = (typed: string) => typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
