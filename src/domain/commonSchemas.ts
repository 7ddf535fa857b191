import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 4000;

/** Returns a new unique id. Pure functions receive it as a parameter. */
export type CreateId = () => string;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const timestampSchema = z.iso.datetime();

/** A local calendar date as `YYYY-MM-DD`. Never pass it to `new Date`, which reads it as UTC. */
export const calendarDateSchema = z.iso.date('Pick a date');

/** The name of a file in app storage. It has no directory, so it cannot leave that storage. */
export const storedFileNameSchema = z.string().regex(/^[\w-]{1,80}\.(jpg|png)$/);

export const shortTextSchema = z
  .string()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const longTextSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters`);

export const nameSchema = z
  .string('Enter a name')
  .regex(/\S/, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
