import { MAX_NAME } from '@/constants/limits';

/** `name` and `suffix`, the name shortened so that both fit, never through the middle of an emoji. */
export function withSuffix(name: string, suffix: string): string {
  const kept = name.slice(0, MAX_NAME - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
  return kept.trimEnd() + suffix;
}
