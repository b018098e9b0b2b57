/** Such text needs no Unicode normalization, which is a slow platform call on Hermes. */
export function isPrintableAscii(text: string): boolean {
  return !/[^ -~]/.test(text);
}
