import { weeklyGoalSchema } from './weeklyGoal';

it.each(['2500', ' 2500 ', '2,500', '2.500', '2 500', '2\u202F500', '２５００'])('parses %j as 2500', text => {
  expect(weeklyGoalSchema.parse(text)).toBe(2_500);
});

it.each(['', '0', '-500', '2.5', '25,00', '1e3', 'lots', '100001'])('rejects %j and names the range', text => {
  expect(weeklyGoalSchema.safeParse(text).error.issues[0].message).toBe('Enter a whole number from 1 to 100,000.');
});
