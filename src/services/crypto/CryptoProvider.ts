export interface CryptoProvider {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the lowercase hexadecimal SHA-256 of `text` in UTF-8. */
  hashText(text: string): Promise<string>;
  /** Returns the lowercase hexadecimal SHA-256 of `bytes`. */
  hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}
