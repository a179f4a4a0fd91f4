import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { renderComponent } from '@test/support/render-component';

import { ActionSheet } from './action-sheet';
import { Button } from './button';
import { Dialog } from './dialog';
import { TextField } from './text-field';
import { useConfirm } from './use-confirm';
import { useToast } from './use-toast';

jest.useFakeTimers();

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe('a confirmation opened from an action sheet', () => {
  function DeleteMenu({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
    const [isVisible, setIsVisible] = useState(true);
    const confirm = useConfirm();
    const askToDelete = () =>
      confirm({ title: 'Are you sure?', confirmLabel: 'Delete' }).then(onAnswer);

    return (
      <>
        <Button label="Export" onPress={jest.fn()} />
        <ActionSheet
          isVisible={isVisible}
          title="Menu"
          actions={[{ label: 'Remove', onPress: askToDelete }]}
          onClose={() => setIsVisible(false)}
        />
      </>
    );
  }

  async function openConfirmation() {
    const onAnswer = jest.fn();
    renderComponent(<DeleteMenu onAnswer={onAnswer} />);
    await pressButton('Remove');
    return onAnswer;
  }

  test.each([
    { buttonName: 'Delete', expected: true },
    { buttonName: 'Cancel', expected: false },
  ])('resolves to $expected on $buttonName', async ({ buttonName, expected }) => {
    const onAnswer = await openConfirmation();

    await pressButton(buttonName);

    expect(onAnswer.mock.calls).toEqual([[expected]]);
  });

  test('hides the screen from screen readers until it is answered', async () => {
    await openConfirmation();
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();

    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  test('closes and resolves to false when its screen unmounts', async () => {
    const onAnswer = await openConfirmation();

    await act(async () => screen.rerender(<></>));

    expect(screen.queryByText('Are you sure?')).toBeNull();
    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  test("resolves to false on the platform's back action", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onAnswer = await openConfirmation();

    await act(async () => {
      if (Platform.OS === 'android')
        addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
      else fireEvent(screen.getByText('Are you sure?'), 'accessibilityEscape');
    });

    expect(onAnswer).toHaveBeenCalledWith(false);
  });
});

test("shows the owner's value in a dialog's field after typing", () => {
  function NoteDialog() {
    const [note, setNote] = useState('');
    return (
      <Dialog isVisible title="Mark" confirmLabel="Save" onConfirm={jest.fn()} onCancel={jest.fn()}>
        <TextField label="Note" value={note} onChangeText={(text) => setNote(text.toUpperCase())} />
      </Dialog>
    );
  }
  renderComponent(<NoteDialog />);

  fireEvent.changeText(screen.getByLabelText('Note'), 'door');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('DOOR');
});

test('removes a toast after 2 s', async () => {
  function SaveButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast('Saved')} />;
  }
  renderComponent(<SaveButton />);

  await pressButton('Save');
  act(() => jest.advanceTimersByTime(1999));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).toBeNull();
});
