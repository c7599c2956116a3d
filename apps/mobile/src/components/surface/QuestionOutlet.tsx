import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { answerQuestion, useOpenQuestion } from '../confirm';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export function QuestionOutlet(): ReactElement | null {
  const { t } = useTranslation();
  const { question } = useOpenQuestion();
  if (!question) return null;
  const decline = (): void => answerQuestion(false);
  return (
    <Sheet
      visible
      title={question.title}
      onClose={decline}
      footer={
        <>
          <Button
            variant={question.destructive ? 'dangerFilled' : 'filled'}
            label={question.confirmLabel}
            onPress={() => answerQuestion(true)}
          />
          <Button variant="outlined" label={question.cancelLabel ?? t('cancel')} onPress={decline} />
        </>
      }
    >
      {question.message ? <Text tone="soft">{question.message}</Text> : null}
    </Sheet>
  );
}
