import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { Button } from '../../../src/components/Button';
import { FormTextField } from '../../../src/components/FormTextField';
import { Screen } from '../../../src/components/Screen';
import { useUnsavedChangesGuard } from '../../../src/hooks/forms/useUnsavedChangesGuard';
import { useValidatedForm } from '../../../src/hooks/forms/useValidatedForm';
import { pressButton, renderWithUi } from './renderWithUi';

const Stack = createNativeStackNavigator();
const schema = z.object({ name: z.string().trim().min(1).max(5) });

function ListScreen() {
  return <Screen title="List" />;
}

function FormScreen() {
  const navigation = useNavigation();
  const form = useValidatedForm(schema, { name: '' });
  const { disableGuard } = useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(() => {
    disableGuard();
    navigation.goBack();
  });
  return (
    <Screen onBack={navigation.goBack} footer={<Button label="Save" onPress={submitForm} />}>
      <FormTextField control={form.control} name="name" label="Name" characterLimit={5} />
    </Screen>
  );
}

async function fillForm(name: string) {
  await renderWithUi(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
}

test('text over the limit is kept, with an error that names the field and the limit', async () => {
  await fillForm('Gearbox');
  await pressButton('Save');
  expect(screen.getByText('Name can be at most 5 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gearbox');
});

test('the counter and the schema both count an emoji as one character', async () => {
  await fillForm('🔧'.repeat(5));
  expect(screen.getByText('5 / 5')).toBeOnTheScreen();
  await pressButton('Save');
  expect(screen.getByText('List')).toBeOnTheScreen();
});

test('an unchanged form closes without a confirmation', async () => {
  await fillForm('');
  await pressButton('Back');
  expect(screen.getByText('List')).toBeOnTheScreen();
});

test('a saved form closes without a confirmation', async () => {
  await fillForm('Pump');
  await pressButton('Save');
  expect(screen.getByText('List')).toBeOnTheScreen();
});

test('"Keep editing" preserves unsaved text', async () => {
  await fillForm('Pump');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pump');
});

test('"Discard" closes a changed form', async () => {
  await fillForm('Pump');
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.getByText('List')).toBeOnTheScreen();
});
