import { zodResolver } from '@hookform/resolvers/zod';
import { describeProblem } from '@yedina/contract/problems';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useDevice, useLocale } from '../providers/runtime-context';

/** A form checked by a schema of the contract, and so in the same words as the server uses. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): UseFormReturn<Typed, unknown, Checked> {
  const locale = useLocale();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeProblem(issue, locale) }),
  });
}

/** Gives the same key for as long as the request stays the same, so a retry never duplicates. */
export function useIdempotencyKey(): (request: unknown) => string {
  const { crypto } = useDevice();
  const last = useRef({ request: '', key: '' });
  return (request) => {
    const written = JSON.stringify(request);
    if (last.current.request !== written)
      last.current = { request: written, key: crypto.randomId() };
    return last.current.key;
  };
}
