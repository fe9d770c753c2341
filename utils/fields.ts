import { replaceEqualDeep } from '@tanstack/react-query';

/** The fields of `edited` that differ from `initial`, compared deeply. */
export function getChangedNames<Fields extends object>(initial: Fields, edited: Fields): (keyof Fields)[] {
  return (Object.keys(edited) as (keyof Fields)[]).filter(
    (name) => replaceEqualDeep(initial[name], edited[name]) !== initial[name],
  );
}

export function pickFields<Fields>(fields: Fields, names: readonly (keyof Fields)[]): Partial<Fields> {
  return Object.fromEntries(names.map((name) => [name, fields[name]])) as Partial<Fields>;
}
