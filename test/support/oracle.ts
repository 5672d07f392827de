/** Exact arithmetic on BigInt pairs that shares nothing with the app's, and expressions whose value it knows. */
import * as fc from 'fast-check';

export const OPERATIONS = {
  '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
  '-': ([a, b], [c, d]) => [a * d - c * b, b * d],
  '*': ([a, b], [c, d]) => [a * c, b * d],
  '/': ([a, b], [c, d]) => (c === 0n ? null : [a * d, b * c]),
};

const abs = (n) => (n < 0n ? -n : n);

export function fractionOf(text) {
  const [whole, part = ''] = text.split('.');
  return [BigInt(whole + part), BigInt(`1${'0'.repeat(part.length)}`)];
}

export function roundFraction([n, d], places) {
  const units = (2n * abs(n) * BigInt(`1${'0'.repeat(places)}`) + abs(d)) / (2n * abs(d));
  const digits = String(units).padStart(places + 1, '0');
  const sign = units !== 0n && n * d < 0n ? '-' : '';
  return `${sign}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

export const sumFractions = (fractions) => fractions.reduce(OPERATIONS['+'], [0n, 1n]);

export const numberText = fc.oneof(
  fc.nat(12).map(String),
  fc.stringMatching(/^(0|[1-9]\d{0,3})\.\d{1,3}$/),
  fc.stringMatching(/^[1-9]\d{0,21}\.\d\d$/, { size: 'medium' }),
);

// Each node carries its text, its value (null after a division by zero) and how tightly its text binds.
const wrapped = (node, binding) => (node.binding < binding ? `(${node.text})` : node.text);

export const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4 },
    numberText.map((text) => ({ text, value: fractionOf(text), binding: 4 })),
    tie('binary'),
    tie('binary'),
    tie('unary'),
  ),
  unary: fc.tuple(tie('expression'), fc.boolean()).map(([node, negated]) => ({
    text: negated ? `-${wrapped(node, 3)}` : `${wrapped(node, 4)}%`,
    value: node.value && OPERATIONS['*'](node.value, negated ? [-1n, 1n] : [1n, 100n]),
    binding: 3,
  })),
  binary: fc
    .tuple(tie('expression'), fc.constantFrom(...'+-*/'), tie('expression'))
    .map(([left, sign, right]) => {
      const binding = '+-'.includes(sign) ? 1 : 2;
      return {
        text: wrapped(left, binding) + sign + wrapped(right, binding + 1),
        value: left.value && right.value && OPERATIONS[sign](left.value, right.value),
        binding,
      };
    }),
}));
