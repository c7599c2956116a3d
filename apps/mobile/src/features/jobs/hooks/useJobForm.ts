import { jobInput, type Job } from '@hiredeck/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '@/api';
import { goBack } from '@/lib/goBack';
import { asNewJob, startingValues, type CheckedJob, type JobForm } from '../model/jobValues';

export function useJobForm(job?: Job): { form: JobForm; submit: () => void; busy: boolean } {
  const form = useForm({ resolver: zodResolver(jobInput), defaultValues: startingValues(job) });
  const create = useOnlineWrite('createJob', { form, onSuccess: ({ id }) => router.replace(`/job/${id}`) });
  const change = useOnlineWrite('changeJob', { form, onSuccess: ({ id }) => goBack(`/job/${id}`) });

  function save(body: CheckedJob): void {
    if (job) change.mutate({ params: { id: job.id }, body });
    else create.mutate({ body: asNewJob(body) });
  }

  return { form, busy: create.isPending || change.isPending, submit: () => void form.handleSubmit(save)() };
}
