import { round } from '../amount';
import { percentOffer } from './percent';

test.each([
  ['80+15%', '80*(1+15%)', '92.00'],
  ['80-15%', '80*(1-15%)', '68.00'],
  ['50+30+15%', '(50+30)*(1+15%)', '92.00'],
  ['2*(30+10)+15%', '2*(30+10)*(1+15%)', '92.00'],
  ['-80+12.5%', '-80*(1+12.5%)', '-90.00'],
  ['5+(80+15%', '5+(80*(1+15%)', '97.00'],
])('%s is offered as %s', (typed, text, value) => {
  expect(percentOffer(typed).text).toBe(text);
  expect(round(percentOffer(typed).value, 2)).toBe(value);
});

test.each(['15%', '-15%', '80*15%', '80*-15%', '80+15', '80*(1+15%', '80*(1+15%)', '1/0+5%'])(
  '%s has no offer',
  (typed) => expect(percentOffer(typed)).toBeNull(),
);
