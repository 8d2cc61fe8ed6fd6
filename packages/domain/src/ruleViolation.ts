/** A broken business rule. A form shows the translation of `code` under `field`. */
export type RuleViolation<
  Field extends string = string,
  Code extends string = string,
> = {field: Field; code: Code};

export function isBlank(text: string | null | undefined): boolean {
  return !text?.trim();
}
