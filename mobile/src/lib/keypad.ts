export type Key = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | ',' | 'erase';

/** A key that would not leave an amount, such as a second comma, does nothing. */
export function afterKey(typed: string, key: Key): string {
  if (key === 'erase') return typed.slice(0, -1);
  const next = `${typed}${key}`.replace(/^,/, '0,').replace(/^0(?=\d)/, '');
  return /^\d{1,6}(,\d{0,3})?$/.test(next) ? next : typed;
}
