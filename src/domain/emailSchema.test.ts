import { createEmailSchema } from './emailSchema';

test('an address is trimmed and lowercased', () => {
  expect(createEmailSchema().parse(" Ana.O'Neil+field@Example.com ")).toBe(
    "ana.o'neil+field@example.com",
  );
});

test.each(['', 'ana', 'ana@example', 'ana..reyes@example.com', 'ana@example-.com', 'a b@c.com'])(
  '%j is refused',
  (text) => {
    expect(createEmailSchema().safeParse(text).success).toBe(false);
  },
);
