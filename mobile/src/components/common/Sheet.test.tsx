import {
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import Button from './Button';
import Sheet from './Sheet';

function SheetOwner() {
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = () => setIsOpen(false);
  return (
    isOpen && (
      <Sheet title="Options" onClose={closeSheet}>
        <Button title="Done" onPress={closeSheet} />
      </Sheet>
    )
  );
}

test('unmounting a sheet removes its content', async () => {
  await renderWithApp(<SheetOwner />);

  await userEvent.press(await screen.findByRole('button', { name: 'Done' }));

  expect(screen.queryByText('Options')).toBeNull();
});

test('the VoiceOver escape gesture closes a sheet', async () => {
  await renderWithApp(<SheetOwner />);

  await fireEventAsync(
    await screen.findByLabelText('Options'),
    'accessibilityEscape',
  );

  expect(screen.queryByText('Options')).toBeNull();
});
