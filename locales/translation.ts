/** The keys of an English message file, without the `_one` plural form that Korean and Japanese lack. */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
