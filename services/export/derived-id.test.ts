import { derivedId } from './derived-id';

// The value of Python's uuid.uuid5 for the same namespace and name.
it('is a version 5 UUID that never changes', () => {
  expect(derivedId('role', 'Hôte')).toBe('179d8889-4a20-5d69-b3aa-65c3f7a5df40');
});
