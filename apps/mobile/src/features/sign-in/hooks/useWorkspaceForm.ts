import { workspaceInput } from '@hiredeck/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useOnlineWrite } from '@/api';
import { switchWorkspace } from '@/session';
import { devicePlace } from '@/subjects/workspace/places';
import type { WorkspaceValues } from '@/subjects/workspace/WorkspaceFields';

export function useWorkspaceForm(onOpened?: () => void): {
  form: UseFormReturn<WorkspaceValues>;
  submit: () => void;
  busy: boolean;
} {
  const [defaultValues] = useState(() => ({ name: '', ...devicePlace() }));
  const form = useForm({ resolver: zodResolver(workspaceInput), defaultValues });
  // If opening fails, the form's next try repeats the same write, and so makes no second workspace.
  const found = useOnlineWrite('foundWorkspace', {
    form,
    onSuccess: ({ member }) => switchWorkspace(member.workspace_id).then(onOpened),
  });
  return {
    form,
    busy: found.isPending,
    submit: () => void form.handleSubmit((body) => found.mutate({ body }))(),
  };
}
