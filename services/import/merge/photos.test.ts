import { MAX_BYTES } from '@/constants/file-limits';
import { addMember, createTestContext } from '@/testing/context';
import { add, addedInAll, photo, reasons, source, stored } from '@/testing/import-sources';
import { givePhoto } from '@/testing/stored-data';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

describe('photos', () => {
  const withPhotos = async () =>
    (await stored(context)).members.filter((one) => one.photoBase64).map(({ name }) => name);

  it('are shrunk, and one that is too large or no picture costs only itself', async () => {
    context.shrinkImage = async (bytes) => {
      if (bytes.length === 3) throw new Error('cannot decode');
      return bytes.subarray(0, 4);
    };
    const neverRead = jest.fn();
    const photos = {
      Good: photo(),
      Huge: { sizeBytes: MAX_BYTES.photo + 1, read: neverRead },
      Text: { sizeBytes: 5, read: () => Buffer.from('hello') },
      Broken: photo(''),
      Missing: { sizeBytes: 5, read: () => Promise.reject(new Error('damaged')) },
    };
    const members = Object.entries(photos).map(([name, one]) => ({ id: name, name, photo: one }));
    const result = await add(context, source({ members }));

    expect(result.added).toMatchObject({ members: 5, photos: 1 });
    expect(reasons(result)).toEqual({ photoTooLarge: 1, photoUnreadable: 3 });
    expect(neverRead).not.toHaveBeenCalled();
    expect(Buffer.from((await stored(context)).members[0].photoBase64, 'base64')).toHaveLength(4);
  });

  const step = (...ids) => ids.map((member) => ({ member, photo: photo(member) }));

  it('of the photo step go to members who have none, also those matched by name', async () => {
    await addMember(context, 'Bo');
    await givePhoto(context, await addMember(context, 'Cy'), 'mine');
    await add(context, source({ members: ['Ash', 'Bo', 'Cy', 'Di'] }));

    const zip = source({ photoStep: step('Ash', 'Bo', 'Cy', 'stranger') });
    const result = await add(context, zip);
    expect(result).toMatchObject({ added: { photos: 2 }, alreadyHere: { photos: 1 } });
    expect(reasons(result)).toEqual({ photoOfNobody: 1 });
    expect(await withPhotos()).toEqual(['Bo', 'Cy', 'Ash']);
    expect((await stored(context)).members[1].photoBase64).toBe(btoa('mine'));
    expect(addedInAll(await add(context, zip))).toBe(0);
  });

  it('of the photo step can come with the data, but not before it', async () => {
    await expect(add(context, source({ photoStep: step('Ash') }))).rejects.toThrow(
      'photosNeedData',
    );
    await add(context, source({ members: ['Ash'], photoStep: step('Ash') }));
    expect(await withPhotos()).toEqual(['Ash']);
  });

  it('of a member who is here are a difference, and a new one takes the old one’s place', async () => {
    await addMember(context, 'Ash');
    const file = (pixels) => source({ members: [{ id: 'a', name: 'Ash', photo: photo(pixels) }] });
    expect((await add(context, file('one'), { differences: 'fill' })).added.photos).toBe(1);
    expect((await add(context, file('another'), { differences: 'fill' })).added.photos).toBe(0);
    expect((await add(context, file('a third one'), { differences: 'all' })).added.photos).toBe(1);
    expect(atob((await stored(context)).members[0].photoBase64)).toContain('a third one');
    expect(await context.files.names('photos')).toHaveLength(1);
  });

  it('of the system come with the photo step if it has none', async () => {
    await add(context, source({ members: ['Ash'], system: { name: 'Us' } }));
    await add(context, source({ photoStep: [], system: { photo: photo() } }));
    expect((await stored(context)).systemProfile).toMatchObject({
      name: 'Us',
      photoBase64: expect.any(String),
    });
  });
});
