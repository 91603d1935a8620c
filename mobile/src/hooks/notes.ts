import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { NewNote } from '@yedina/contract/note';
import { useRuntime } from '../providers/runtime-context';
import { writeOrderNote } from '../services/orders';
import { writeProjectNote } from '../services/projects';
import { useIdempotencyKey } from './forms';

export function useWriteNote(
  subject: 'order' | 'project',
  subjectId: string,
): UseMutationResult<unknown, Error, NewNote> {
  const { api, queryClient } = useRuntime();
  const keyFor = useIdempotencyKey();
  const write = subject === 'order' ? writeOrderNote : writeProjectNote;
  return useMutation<unknown, Error, NewNote>({
    mutationFn: (note) => write(api, subjectId, note, keyFor(note)),
    onSuccess: (withNote) => queryClient.setQueryData([subject, subjectId], withNote),
  });
}
