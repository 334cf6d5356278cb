import { emailFormSchema } from './signInInput';

it('accepts an address typed in full-width characters', () => {
  expect(emailFormSchema.parse({ email: 'ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ' }).email).toBe('mei@example.com');
});
