/** Keeps content to a readable width on a tablet or a desktop. */
export const COLUMN = 'w-full max-w-[720px] self-center';
