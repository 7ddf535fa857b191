import fc from 'fast-check';
import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  storedFileNameSchema,
  timestampSchema,
} from '../../src/domain/commonSchemas';

export interface ArbitraryOptions {
  /** Sets every optional field and leaves no list empty. */
  isFullyPopulated?: boolean;
}

const NUMBER_STEP_COUNT = 9973;

export const idArbitrary = fc.noShrink(fc.noBias(fc.uuid()));

const timestampArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const textArbitrary = fc.oneof(
  fc.constantFrom('Living room', 'Peña residence', `O'Hara "100%" _x_; --`, '007', '東京 🏠'),
  fc.string({ unit: 'grapheme', maxLength: 12 }),
);

const arbitrariesBySchema = new Map<z.core.$ZodType, fc.Arbitrary<unknown>>([
  [idSchema, idArbitrary],
  [timestampSchema, timestampArbitrary],
  [calendarDateSchema, timestampArbitrary.map((timestamp) => timestamp.slice(0, 10))],
  [storedFileNameSchema, idArbitrary.map((id) => `${id}.jpg`)],
]);

export function createListArbitrary<T>(
  element: fc.Arbitrary<T>,
  { isFullyPopulated }: ArbitraryOptions,
): fc.Arbitrary<T[]> {
  return fc.array(element, { minLength: isFullyPopulated ? 2 : 0, maxLength: 3 });
}

function createNumberArbitrary(schema: z.ZodNumber): fc.Arbitrary<number> {
  const min = Math.max(schema.minValue ?? 0, -1e9);
  const max = Math.min(schema.maxValue ?? 1e9, 1e9);
  return fc
    .integer({ min: 0, max: NUMBER_STEP_COUNT })
    .map((step) => min + ((max - min) * step) / NUMBER_STEP_COUNT)
    .map((value) => (schema.format === 'safeint' ? Math.floor(value) : value));
}

function createObjectArbitrary(
  shape: z.core.$ZodShape,
  options: ArbitraryOptions,
): fc.Arbitrary<unknown> {
  const fields = Object.entries(shape);
  const requiredKeys = fields
    .filter(([, field]) => options.isFullyPopulated || !(field instanceof z.ZodOptional))
    .map(([key]) => key);
  const model = fields.map(([key, field]) => [key, createSchemaArbitrary(field, options)] as const);
  return fc.record(Object.fromEntries(model), { requiredKeys, noNullPrototype: true });
}

function createCandidateArbitrary(
  schema: z.core.$ZodType,
  options: ArbitraryOptions,
): fc.Arbitrary<unknown> {
  const createNested = (nested: z.core.$ZodType): fc.Arbitrary<unknown> =>
    createSchemaArbitrary(nested, options);

  if (schema instanceof z.ZodOptional) return createNested(schema.unwrap());
  if (schema instanceof z.ZodPipe) return createNested(schema.out);
  if (schema instanceof z.ZodBoolean) return fc.boolean();
  if (schema instanceof z.ZodNumber) return createNumberArbitrary(schema);
  if (schema instanceof z.ZodEnum) return fc.constantFrom(...schema.options);
  if (schema instanceof z.ZodLiteral) return fc.constantFrom(...schema.values);
  if (schema instanceof z.ZodUnion) return fc.oneof(...schema.options.map(createNested));
  if (schema instanceof z.ZodObject) return createObjectArbitrary(schema.shape, options);
  if (schema instanceof z.ZodArray) {
    return createListArbitrary(createNested(schema.element), options);
  }
  if (schema instanceof z.ZodRecord && schema.keyType instanceof z.ZodEnum) {
    const fields = schema.keyType.options.map((key) => [key, schema.valueType]);
    return createObjectArbitrary(Object.fromEntries(fields), options);
  }
  if (schema instanceof z.ZodString) {
    return fc.oneof(textArbitrary, fc.integer({ min: 1950, max: 2030 }).map(String));
  }
  throw new TypeError(`createSchemaArbitrary does not support ${schema.constructor.name}`);
}

/** Generates values over the whole valid range of `schema`, so new fields are covered as added. */
export function createSchemaArbitrary<Schema extends z.core.$ZodType>(
  schema: Schema,
  options: ArbitraryOptions = {},
): fc.Arbitrary<z.output<Schema>> {
  return (arbitrariesBySchema.get(schema) ?? createCandidateArbitrary(schema, options)).filter(
    (value): value is z.output<Schema> => z.safeParse(schema, value).success,
  );
}
