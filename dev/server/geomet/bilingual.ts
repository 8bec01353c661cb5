/** City pages wrap most values, numbers included, by language. The sample has no French. */
export const wrapLanguages = <TValue>(value: TValue) => ({ en: value, fr: value });

export const wrapMeasure = <TValue>(value: TValue) => ({ value: wrapLanguages(value) });
