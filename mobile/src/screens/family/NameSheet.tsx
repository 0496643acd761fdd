import { z } from 'zod';

import { FormSheet } from '@/components/sheets/FormSheet';
import { useCloseSheet } from '@/components/sheets/stack';
import { TextField } from '@/components/TextField';
import { useForm } from '@/hooks/useForm';

interface Props {
  title: string;
  label: string;
  hint?: string;
  submitLabel?: string;
  name?: string;
  schema: z.ZodType<string>;
  save(name: string): Promise<void>;
}

/** Asks for one name and sends it to the server. */
export function NameSheet({ title, label, hint, submitLabel, name = '', schema, save }: Props) {
  const close = useCloseSheet();
  const form = useForm({ name });

  async function submit() {
    const body = form.check(z.object({ name: schema }));
    if (body && (body.name === name || (await form.send(() => save(body.name))))) close();
  }

  return (
    <FormSheet title={title} form={form} submitLabel={submitLabel} onSubmit={submit}>
      <TextField
        {...form.field('name')}
        label={label}
        hint={hint}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
