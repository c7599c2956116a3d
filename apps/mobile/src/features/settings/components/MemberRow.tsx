import type { Member } from '@hiredeck/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineWrite } from '@/api';
import { ActionSheet } from '@/components/ActionSheet';
import { Avatar } from '@/components/Avatar';
import { askToConfirm } from '@/components/confirm';
import { LinkRow } from '@/components/Rows';

export function MemberRow({ member: { id, name, email, role } }: { member: Member }): ReactElement {
  const { t } = useTranslation('settings');
  const [isOpen, setOpen] = useState(false);
  const changeRole = useOnlineWrite('changeMemberRole');
  const removal = useOnlineWrite('removeMember');
  const otherRole = role === 'admin' ? 'member' : 'admin';

  async function remove(): Promise<void> {
    const isSure = await askToConfirm({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('members.remove'),
      destructive: true,
    });
    if (isSure) removal.mutate({ params: { id } });
  }

  return (
    <>
      <LinkRow
        label={name}
        detail={`${email}\n${t(`role.${role}`)}`}
        leading={<Avatar name={name} />}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={name}
        onClose={() => setOpen(false)}
        actions={[
          {
            label: t(`members.make.${otherRole}`),
            onPress: () => changeRole.mutate({ params: { id }, body: { role: otherRole } }),
          },
          { label: t('members.remove'), danger: true, onPress: () => void remove() },
        ]}
      />
    </>
  );
}
