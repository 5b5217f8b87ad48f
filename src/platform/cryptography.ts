import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto'

export interface Cryptography {
  getRandomBytes(byteCount: number): Uint8Array
  /** Returns lower-case hexadecimal. */
  calculateSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>
}

export const cryptography: Cryptography = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async calculateSha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('')
  },
}
