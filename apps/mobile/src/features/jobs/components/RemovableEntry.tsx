import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flow';
import { IconButton } from '@/components/IconButton';

interface RemovableEntryProps {
  name: string;
  /** The entry's main field, which shares a line with the remove button. */
  field: ReactNode;
  onRemove: () => void;
  children: ReactNode;
}

export function RemovableEntry({ name, field, onRemove, children }: RemovableEntryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <Row align="flex-start">
          <Column grow>{field}</Column>
          <IconButton icon={X} variant="quiet" label={t('removeNamed', { name })} onPress={onRemove} />
        </Row>
        {children}
      </Column>
    </Card>
  );
}
