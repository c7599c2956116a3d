import { emailAddress, SAMPLE_SIGN_IN } from '@hiredeck/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flow';
import { FormText } from '@/components/FormFields';
import { Text } from '@/components/Text';

const emailForm = z.object({ email: emailAddress });

interface LocalSignInProps {
  onSignIn: (email: string) => void;
  /** The address that is signing in now. */
  busyWith?: string;
}

export function LocalSignIn({ onSignIn, busyWith }: LocalSignInProps): ReactElement {
  const { t } = useTranslation('signIn');
  const form = useForm({ resolver: zodResolver(emailForm), defaultValues: { email: '' } });
  const submit = (): void => void form.handleSubmit(({ email }) => onSignIn(email))();
  const disabled = busyWith !== undefined;

  return (
    <>
      <Card>
        <Column>
          <Column gap="xs">
            <Text role="heading" aria-level={2} variant="heading">
              {t('local.sampleTitle')}
            </Text>
            <Text variant="secondary">{t('local.sampleMessage')}</Text>
          </Column>
          {(['admin', 'manager'] as const).map((person) => (
            <Button
              key={person}
              label={t(`local.${person}`)}
              variant={person === 'admin' ? 'filled' : 'tinted'}
              disabled={disabled}
              busy={busyWith === SAMPLE_SIGN_IN[person]}
              onPress={() => onSignIn(SAMPLE_SIGN_IN[person])}
            />
          ))}
        </Column>
      </Card>
      <Card>
        <Column>
          <Text role="heading" aria-level={2} variant="heading">
            {t('local.ownTitle')}
          </Text>
          <FormText
            control={form.control}
            name="email"
            kind="email"
            autoComplete="email"
            returnKeyType="go"
            label={t('local.email')}
            hint={t('local.emailHint')}
            onSubmitEditing={submit}
          />
          <Button
            variant="outlined"
            label={t('local.submit')}
            disabled={disabled}
            busy={disabled && !Object.values<string>(SAMPLE_SIGN_IN).includes(busyWith)}
            onPress={submit}
          />
        </Column>
      </Card>
    </>
  );
}
