/** Where the brackets that `text` leaves open are, outermost first. */
export function openBrackets(text: string): number[] {
  const open: number[] = [];
  for (let at = 0; at < text.length; at++) {
    if (text[at] === '(') open.push(at);
    else if (text[at] === ')') open.pop();
  }
  return open;
}

export const missingBrackets = (text: string): string => ')'.repeat(openBrackets(text).length);

export const closeBrackets = (text: string): string => text + missingBrackets(text);

const DANGLING = /[-+*/](?=[+*/%)]|$)|\(\)|(^|\()[+*/%]/;

/** What a half-typed expression counts as: `2*` as `2`, `3*(4+1` as `3*(4+1)`, `5*+3` as `5+3`. */
export function finishedPart(text: string): string {
  let part = closeBrackets(text);
  while (DANGLING.test(part)) part = part.replace(DANGLING, '$1');
  return part;
}
