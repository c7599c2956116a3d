import type { workspaceInput } from '@hiredeck/contract';
import { useMemo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormSelect, FormText } from '@/components/FormFields';
import { countryOptions, timeZoneOptions } from './places';

export type WorkspaceValues = z.infer<typeof workspaceInput>;

/** A workspace's name, time zone and country, for a form validated by `workspaceInput`. */
export function WorkspaceFields({
  control,
  onSubmit,
}: {
  control: Control<WorkspaceValues>;
  onSubmit?: () => void;
}): ReactElement {
  const { t } = useTranslation('signIn');
  const zone = useWatch({ control, name: 'time_zone' });
  const zones = useMemo(() => timeZoneOptions(zone), [zone]);
  const countries = useMemo(() => countryOptions(), []);
  return (
    <>
      <FormText
        control={control}
        name="name"
        kind="name"
        label={t('workspace.name')}
        placeholder={t('workspace.namePlaceholder')}
        onSubmitEditing={onSubmit}
      />
      <FormSelect
        control={control}
        name="time_zone"
        label={t('workspace.timeZone')}
        hint={t('workspace.timeZoneHint')}
        options={zones}
      />
      <FormSelect
        control={control}
        name="country"
        label={t('workspace.country')}
        hint={t('workspace.countryHint')}
        options={countries}
      />
    </>
  );
}
