import { sameValue } from '@family-organizer/household';
import { RequestError, type FailureCode } from '@family-organizer/sync';
import { useRef, useState } from 'react';
import type { z } from 'zod';

import { describeFailure, describeIssue } from '@/i18n/problems';

export interface FormStatus {
  dirty: boolean;
  busy: boolean;
  /** A problem that belongs to no one field. */
  error?: string;
}

type Errors<Values> = Partial<Record<keyof Values | 'form', string>>;

/** A draft with its errors. It starts from `initial` once, so changes from elsewhere never overwrite it. */
export function useForm<Values extends object>(initial: Values) {
  const [opened] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Errors<Values>>({});
  const [busy, setBusy] = useState(false);
  const sending = useRef(false);

  function set(changed: Partial<Values>) {
    setValues((current) => ({ ...current, ...changed }));
    const cleared = Object.fromEntries([...Object.keys(changed), 'form'].map((name) => [name, undefined]));
    setErrors((current) => ({ ...current, ...cleared }));
  }

  /** The props of a `TextField`, `SelectField` or `DateField`. */
  const field = <Name extends keyof Values>(name: Name) => ({
    value: values[name],
    error: errors[name],
    onChange: (value: Values[Name]) => set({ [name]: value } as unknown as Partial<Values>),
  });

  /**
   * Gives the parsed input, or shows each problem beside the field of the same name and gives undefined.
   * `found` holds problems that the caller met while reading the draft; they come first.
   */
  function check<Schema extends z.ZodType>(
    schema: Schema,
    input: unknown = values,
    found: Errors<Values> = {},
  ) {
    const result = schema.safeParse(input);
    const problems = { ...found };
    for (const issue of result.error?.issues ?? []) {
      const name = issue.path[0] as keyof Values;
      problems[name in values ? name : 'form'] ??= describeIssue(issue);
    }
    setErrors(problems);
    return Object.values(problems).some(Boolean) ? undefined : result.data;
  }

  /** Runs a call to the server, one at a time. A refusal shows beside the field that `fieldOf` names for it. */
  async function send(
    call: () => Promise<unknown>,
    fieldOf: Partial<Record<FailureCode, keyof Values>> = {},
  ) {
    if (sending.current) return false;
    sending.current = true;
    setBusy(true);
    try {
      await call();
      return true;
    } catch (error) {
      const name = (error instanceof RequestError && fieldOf[error.code]) || 'form';
      setErrors({ [name]: describeFailure(error) } as Errors<Values>);
      return false;
    } finally {
      sending.current = false;
      setBusy(false);
    }
  }

  const dirty = !sameValue(opened, values);
  return { values, opened, errors, error: errors.form, dirty, busy, set, setErrors, field, check, send };
}
