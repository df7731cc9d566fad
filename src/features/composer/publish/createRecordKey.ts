import { getRandomBytes } from 'expo-crypto';

const ALPHABET = '234567abcdefghijklmnopqrstuvwxyz';
const TIMESTAMP_LENGTH = 11;
const CLOCK_ID_LENGTH = 2;

/** Returns a TID: epoch microseconds and a random clock id, in sortable base 32. */
export function createRecordKey(timeMs: number): string {
  const timestampDigits = (Math.floor(timeMs) * 1000).toString(32).padStart(TIMESTAMP_LENGTH, '0');
  const values = [
    ...[...timestampDigits].map((digit) => parseInt(digit, 32)),
    ...getRandomBytes(CLOCK_ID_LENGTH),
  ];
  return values.map((value) => ALPHABET[value % ALPHABET.length]).join('');
}
