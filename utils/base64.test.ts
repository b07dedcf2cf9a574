import { fromBase64, toBase64 } from './base64';
import { Pace } from './pace';

it.each([0, 1, 2, 3, 49_152, 150_001])(
  'round-trips %i bytes, padded or wrapped',
  async (length) => {
    const bytes = new Uint8Array(length).map((_, index) => index * 7);
    const text = toBase64(bytes);
    expect(text).toBe(Buffer.from(bytes).toString('base64'));
    for (const form of [text, text.replace(/=/g, ''), text.replace(/.{76}/g, '$&\r\n')]) {
      expect(Buffer.from(await fromBase64(form, new Pace())).equals(bytes)).toBe(true);
    }
  },
);

it('rejects what is not base64', () => expect(fromBase64('a*b?', new Pace())).rejects.toThrow());
