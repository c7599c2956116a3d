import type { Member } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api';
import { Avatar } from '@/components/Avatar';
import type { Choice } from '@/components/choice';
import { OptionSheet, type OptionSheetFrame } from '@/components/OptionSheet';
import { useMe } from '@/session';
import { membersQuery, useMembers } from './queries';

interface PeopleOptions {
  only?: (member: Member) => boolean;
  /** Changes a person's row, for example to show their open tasks. */
  describe?: (member: Member) => Partial<Omit<Choice<string>, 'value'>>;
}

/** Members as options for any select or option sheet, with me first. The values are member ids. */
export function usePeopleChoices({ only, describe }: PeopleOptions = {}): Choice<string>[] {
  const { t } = useTranslation('signIn');
  const myId = useMe().id;
  return useMembers()
    .filter((member) => only?.(member) ?? true)
    .sort((a, b) => Number(b.id === myId) - Number(a.id === myId) || a.name.localeCompare(b.name))
    .map((member) => ({
      value: member.id,
      label: member.id === myId ? t('people.me', { name: member.name }) : member.name,
      detail: t(`people.${member.role}`),
      leading: <Avatar name={member.name} size={36} />,
      ...describe?.(member),
    }));
}

interface PersonPickerProps extends PeopleOptions, OptionSheetFrame {
  value?: string | null;
  onChange: (memberId: string) => void;
}

export function PersonPicker({ only, describe, value, ...sheet }: PersonPickerProps): ReactElement {
  const { t } = useTranslation();
  const { error, isPending } = useQuery(membersQuery());
  const options = usePeopleChoices({ only, describe });
  const waitingMessage = isPending ? t('loading') : undefined;
  return (
    <OptionSheet
      emptyMessage={error ? describeFailure(error) : waitingMessage}
      {...sheet}
      value={value}
      options={options}
    />
  );
}
