export type Guard<T> = (value: unknown) => value is T;

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function isInteger(value: unknown): value is number {
  return Number.isInteger(value);
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function createPatternGuard(pattern: RegExp): Guard<string> {
  return (value): value is string => isString(value) && pattern.test(value);
}

export function createEnumGuard<T>(members: readonly T[]): Guard<T> {
  return (value): value is T => members.includes(value as T);
}

export function createNullableGuard<T>(guard: Guard<T>): Guard<T | null> {
  return (value): value is T | null => value === null || guard(value);
}

export function createArrayGuard<T>(guard: Guard<T>): Guard<T[]> {
  return (value): value is T[] => Array.isArray(value) && value.every(guard);
}

export function createObjectGuard<T>(fieldGuards: {
  [Field in keyof T]: Guard<T[Field]>;
}): Guard<T> {
  const fields = Object.keys(fieldGuards) as (keyof T)[];
  return (value): value is T =>
    typeof value === 'object' &&
    value !== null &&
    fields.every(field => fieldGuards[field]((value as T)[field]));
}
