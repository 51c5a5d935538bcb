import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAdapters } from '../adapters/adapters-context';
import type { MutationDefinition } from '../sync/mutation';
import { useSyncEngine } from './sync-hooks';

export type EnqueueMutation = <Input>(definition: MutationDefinition<Input>, input: NoInfer<Input>) => Promise<void>;

function useRejectedMutation(): { id: string; type: string; input: unknown } | undefined {
  const { queueStore } = useSyncEngine();
  const { rejectedMutationId } = useLocalSearchParams<{ rejectedMutationId?: string }>();
  const [rejected] = useState(() =>
    queueStore.getState().rejectedMutations.find(({ mutation }) => mutation.id === rejectedMutationId),
  );
  return rejected?.mutation;
}

/** Saves an edit, online or offline. In an editor opened from a rejected edit, the new entry replaces that edit. */
export function useEnqueueMutation(): EnqueueMutation {
  const { enqueueMutation } = useSyncEngine();
  const rejected = useRejectedMutation();
  return (definition, input) => {
    const isCorrection = rejected && [definition.type, definition.alternativeType].includes(rejected.type);
    return enqueueMutation(definition, input, isCorrection ? rejected.id : undefined);
  };
}

/** The input of the rejected edit that this editor was opened to correct, if it is of the type of `definition`. */
export function useRejectedInput<Input>(definition: MutationDefinition<Input>): Input | undefined {
  const rejected = useRejectedMutation();
  return rejected?.type === definition.type ? (rejected.input as Input) : undefined;
}

/** An id for the row that a form creates. It is stable, so saving twice cannot create two rows. */
export function useNewRowId(): string {
  const { device } = useAdapters();
  const [id] = useState(() => device.generateId());
  return id;
}
