import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/core/system';

interface Subscribable {
  subscribe(listener: () => void): Unsubscribe;
}

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `onChange` whenever an update of `stores` changes the shallow result of `getValue`. */
export function watchValue<TValue>(
  stores: Subscribable[],
  getValue: () => TValue,
  onChange: (value: TValue) => void,
): Unsubscribe {
  let previousValue = getValue();

  function compareValue() {
    const value = getValue();
    if (shallow(value, previousValue)) return;
    previousValue = value;
    onChange(value);
  }

  return combineSubscriptions(stores.map((store) => store.subscribe(compareValue)));
}
