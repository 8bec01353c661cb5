/** Schema helpers shared by provider responses and stored values. */
import * as v from 'valibot';

export const FiniteNumberSchema = v.pipe(v.number(), v.finite());

export function numberInRange(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

/** An optional field whose invalid value becomes `undefined` instead of failing its object. */
export function lenientOptional<TSchema extends v.GenericSchema>(schema: TSchema) {
  return v.fallback(v.optional(schema), undefined);
}

/** An array whose invalid items are dropped instead of failing the array. */
export function lenientArray<TSchema extends v.GenericSchema>(itemSchema: TSchema) {
  return v.pipe(
    v.array(lenientOptional(itemSchema)),
    v.transform((items) => items.filter((item) => item !== undefined)),
  );
}

/** Returns `undefined` if `json` is absent, is not JSON, or does not match `schema`. */
export function parseJson<TOutput>(
  schema: v.GenericSchema<unknown, TOutput>,
  json: string | null,
): TOutput | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}
