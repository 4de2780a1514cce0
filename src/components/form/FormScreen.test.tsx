import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { object } from 'yup';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { pincodeSchema } from '../../utils/fieldSchemas';
import { Header } from '../Header';
import { FormTextField } from './FormFields';
import { FormScreen } from './FormScreen';
import { SubmitButton } from './SubmitButton';

function PincodeFormScreen({ navigation, route }) {
  const form = useFormik({
    initialValues: { pincode: '' },
    initialStatus: route.params?.submitError,
    validationSchema: object({ pincode: pincodeSchema }),
    onSubmit: async () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} header={<Header title="Address" />} footer={<SubmitButton label="Save" />}>
      <FormTextField name="pincode" label="Pin code" />
    </FormScreen>
  );
}

test('shows an error after the user leaves an invalid field', async () => {
  await renderScreen(PincodeFormScreen);

  await userEvent.type(screen.getByLabelText('Pin code'), '11');

  expect(await screen.findByRole('alert')).toHaveTextContent(/A pin code has 6 digits/);
});

test('shows no error while the user is still typing', async () => {
  await renderScreen(PincodeFormScreen);

  await userEvent.type(screen.getByLabelText('Pin code'), '11', { skipBlur: true });

  expect(screen.queryByRole('alert')).toBeNull();
});

test('leaves an edited form only after the user confirms', async () => {
  const { getCurrentRoute } = await renderScreen(PincodeFormScreen);
  fireEvent.changeText(screen.getByLabelText('Pin code'), '11');

  await pressButton('Back');
  expect(getCurrentRoute().name).toBe('ScreenUnderTest');
  await pressButton('Discard');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('leaves without a question after a submit', async () => {
  const { getCurrentRoute } = await renderScreen(PincodeFormScreen);
  fireEvent.changeText(screen.getByLabelText('Pin code'), '110001');

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('disables the submit button offline', async () => {
  await renderScreen(PincodeFormScreen, { isOffline: true });

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  { isOffline: false, expectedCount: 1 },
  { isOffline: true, expectedCount: 0 },
])(
  'shows the last submit error only while a retry is possible: offline $isOffline',
  async ({ isOffline, expectedCount }) => {
    await renderScreen(PincodeFormScreen, { isOffline, params: { submitError: 'Try again' } });

    await waitFor(() => expect(screen.queryAllByText('Try again').length).toBe(expectedCount));
  },
);
