/* eslint-disable no-bitwise -- A hash is bit arithmetic. */

/** Returns 25 bits: ample for models of a few thousand features. */
export function combineHashes(hash: number, value: number): number {
  const rotatedHash = (hash << 26) | (hash >>> 6);
  const product = Math.imul(rotatedHash ^ value, 0x85ebca6b);
  return (product ^ (product >>> 15)) & 0x1ffffff;
}

export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = combineHashes(hash, text.charCodeAt(index));
  }
  return hash;
}
