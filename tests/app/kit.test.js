import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import {
  ActionMenu,
  Button,
  DateTimeField,
  FormField,
  Header,
  Screen,
  Sheet,
  SwitchRow,
} from '../../src/components/common';
import useFeedback from '../../src/hooks/useFeedback';
import { phone } from '../support/app/phone';
import { renderWithKit } from '../support/app/renderWithKit';

const button = (name) => screen.queryByRole('button', { name });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function Rename({ onSave, onAnswer, onUndo }) {
  const [open, setOpen] = useState(null);
  const { control, handleSubmit } = useForm({ defaultValues: { name: '', listed: false } });
  const { ask, toast } = useFeedback();
  const close = () => setOpen(null);
  const confirm = () => ask({ title: 'Sure?', choices: [{ id: 'yes', label: 'Yes' }] }).then(onAnswer);

  return (
    <Screen scroll header={<Header title="Tags" />}>
      <Button label="More" onPress={() => setOpen('menu')} />
      <Button
        label="Remove"
        onPress={() => toast({ message: 'Removed', action: { label: 'Undo', onPress: onUndo } })}
      />
      <ActionMenu
        visible={open === 'menu'}
        onClose={close}
        title="Tag"
        actions={[{ label: 'Rename', onPress: () => setOpen('form') }]}
      />
      <Sheet visible={open === 'form'} onClose={close} title="New name">
        <FormField control={control} name="name" label="Name" rules={{ required: 'Enter a name.' }} />
        <FormField control={control} name="listed" label="Listed" as={SwitchRow} />
        <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
        <Button label="Discard" onPress={() => void confirm()} />
      </Sheet>
    </Screen>
  );
}

async function openForm(props) {
  await renderWithKit(<Rename {...props} />);
  await press('More');
  await press('Rename');
}

test('a sheet scrolls to the focused field when the keyboard opens', async () => {
  await openForm();
  const field = { measureLayout: (_content, onMeasured) => onMeasured(20, 340) };
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  focused.mockRestore();
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 340 });
});

test('a sheet opens as another closes, and hides the screen under it until it is closed', async () => {
  await openForm();
  expect(screen.getByRole('heading', { name: 'New name' })).toBeOnTheScreen();
  expect(button('Rename')).toBeNull();
  expect(button('More')).toBeNull();
  await press('Close');
  expect(button('Save')).toBeNull();
  expect(button('More')).toBeOnTheScreen();
});

test('a sheet steps aside for a screen pushed over its own, and returns with it', async () => {
  const Stack = createStackNavigator();
  const navigation = createNavigationContainerRef();
  await renderWithKit(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Tags" component={Rename} />
        <Stack.Screen name="Upgrade">{() => <Button label="Buy" />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await press('More');
  await act(async () => navigation.navigate('Upgrade'));
  expect(button('Rename')).toBeNull();
  expect(button('Buy')).toBeOnTheScreen();
  await act(async () => navigation.goBack());
  expect(button('Rename')).toBeOnTheScreen();
});

test('a form in a sheet shows its error, then submits what was typed', async () => {
  const onSave = jest.fn();
  await openForm({ onSave });
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Travel');
  await fireEvent.press(screen.getByRole('switch', { name: 'Listed' }));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Travel');
  await press('Save');
  expect(onSave.mock.calls).toEqual([[{ name: 'Travel', listed: true }]]);
});

test('a question covers the sheet that asked it, and resolves to the choice', async () => {
  const onAnswer = jest.fn();
  await openForm({ onAnswer });
  await press('Discard');
  expect(button('Save')).toBeNull();
  await press('Yes');
  expect(onAnswer.mock.calls).toEqual([['yes']]);
  expect(button('Save')).toBeOnTheScreen();
});

test("a toast's action runs once and closes it", async () => {
  const onUndo = jest.fn();
  await renderWithKit(<Rename onUndo={onUndo} />);
  await press('Remove');
  await press('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('the date field hands back the moment that the system picker gives', async () => {
  const onChange = jest.fn();
  const chosen = new Date(2031, 4, 6, 9, 30);
  await renderWithKit(<DateTimeField label="Publish at" value={new Date(2030, 0, 1)} onChange={onChange} />);
  if (Platform.OS === 'android') {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ onValueChange }) => onValueChange({}, chosen));
    await press('Publish at, date: 1 Jan 2030');
  } else {
    await fireEvent(screen.getByLabelText('Publish at'), 'change', { nativeEvent: { timestamp: chosen.getTime() } });
  }
  expect(onChange.mock.calls).toEqual([[chosen]]);
});

if (Platform.OS === 'android') {
  test('Back dismisses the question first, and then the sheet', async () => {
    const onAnswer = jest.fn();
    await openForm({ onAnswer });
    await press('Discard');
    await act(async () => phone.pressBack());
    expect(onAnswer.mock.calls).toEqual([[null]]);
    expect(button('Save')).toBeOnTheScreen();
    await act(async () => phone.pressBack());
    expect(button('Save')).toBeNull();
  });
}
