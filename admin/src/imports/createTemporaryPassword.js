// Generates the password of a first sign-in.
import { randomInt } from 'node:crypto'

/** Lowercase letters and digits that cannot be mistaken for each other on paper. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789'
const GROUP_COUNT = 3
const GROUP_LENGTH = 4

/** Returns a password such as "kfm7-w3xp-9qrt", with 59 random bits. */
export function createTemporaryPassword() {
  const createGroup = () => Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('')
  return Array.from({ length: GROUP_COUNT }, createGroup).join('-')
}
