/** Hermes implements `TextEncoder`; React Native's types omit it. */
declare class TextEncoder {
  encode(input: string): Uint8Array;
}
