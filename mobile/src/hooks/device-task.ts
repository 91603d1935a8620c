import { useMutation, type UseMutationResult } from '@tanstack/react-query';

/** Follows slow work that the phone does by itself, and that changes nothing on the server. */
export function useDeviceTask<Result, Input = void>(
  task: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({ mutationFn: (input: Input) => task(input), meta: { outdates: [] } });
}
