import { z } from 'zod';

import { useForm } from '@/hooks/useForm';

import { TextField } from '../TextField';
import { FormSheet } from './FormSheet';
import { useCloseSheet } from './stack';

interface Props {
  title: string;
  label: string;
  hint?: string;
  submitLabel?: string;
  name?: string;
  schema: z.ZodType<string>;
  /** A person's or a family's name has a capital at each word, which is the default. */
  autoCapitalize?: 'words' | 'sentences';
  save(name: string): unknown;
}

/** Asks for one name and saves it if it has changed. */
export function NameSheet({
  title,
  label,
  hint,
  submitLabel,
  name = '',
  schema,
  autoCapitalize = 'words',
  save,
}: Props) {
  const close = useCloseSheet();
  const form = useForm({ name });

  async function submit() {
    const body = form.check(z.object({ name: schema }));
    if (body && (body.name === name || (await form.send(async () => save(body.name))))) close();
  }

  return (
    <FormSheet title={title} form={form} submitLabel={submitLabel} onSubmit={submit}>
      <TextField
        {...form.field('name')}
        label={label}
        hint={hint}
        autoFocus
        autoCapitalize={autoCapitalize}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
