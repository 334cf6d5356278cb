import { buildInvitation, referralCodeSchema } from './referralCode';

it.each(['k7md4qxp', ' K7MD 4QXP ', 'K7MD-4QXP', 'K7MD–4QXP.', 'Ｋ７ＭＤ\u200B４ＱＸＰ'])(
  'reads %j as K7MD4QXP',
  input => {
    expect(referralCodeSchema.parse(input)).toBe('K7MD4QXP');
  },
);

it('reads the code from a pasted invitation', () => {
  expect(referralCodeSchema.parse(buildInvitation('K7MD4QXP', 'https://example.com/store'))).toBe('K7MD4QXP');
});

it.each(['', 'K7MD4QX', 'K7MD4QXP9'])('rejects %j, which does not have 8 characters', input => {
  expect(referralCodeSchema.safeParse(input).success).toBe(false);
});
