import { fireEvent, screen } from '@testing-library/react-native';
import { renderOnSurface } from '@/test/renderOnSurface';
import { PromptSheet } from '../PromptSheet';

test('keeps the text after a failed save, and asks before discarding it', async () => {
  const onClose = jest.fn();
  await renderOnSurface(
    <PromptSheet
      visible
      title="New stage"
      label="Name"
      onClose={onClose}
      onSubmit={() => Promise.reject(new Error('refused'))}
    />,
  );
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Trial day');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('That wasn’t saved. Try again.')).toBeTruthy();
  expect(screen.getByDisplayValue('Trial day')).toBeTruthy();

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});
