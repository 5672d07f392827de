export const MAX_NAME = 60;
export const MAX_UNIT = 12;
export const MAX_EXPRESSION = 200;
export const MAX_LINES = 2000;
/** Android cannot read back a stored value of about 2 MB or more. */
export const MAX_CALCULATION_BYTES = 1_500_000;

export interface CountRange {
  readonly min: number;
  readonly max: number;
}
export const REPEAT_RANGE: CountRange = { min: 1, max: 600 };
export const SPLIT_RANGE: CountRange = { min: 2, max: 100 };

export const FREE_REPEAT_LINES = 3;
