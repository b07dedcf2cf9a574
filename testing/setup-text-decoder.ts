// Node's Buffer makes this library take Expo's UTF-8-only TextDecoder for a native one. On a phone
// it knows better, and decodes by itself.
jest.mock('../node_modules/@exodus/bytes/fallback/platform.native.js', () => ({
  ...jest.requireActual('../node_modules/@exodus/bytes/fallback/platform.native.js'),
  nativeDecoder: null,
  nativeDecoderLatin1: null,
}));
