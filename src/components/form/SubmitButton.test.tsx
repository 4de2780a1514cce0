import { screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { renderComponent } from '../../../test/render';
import { Sheet } from '../Sheet';
import { SubmitButton } from './SubmitButton';

test('in a sheet, says why it is disabled offline', async () => {
  await renderComponent(
    <Sheet isOpen onClose={jest.fn()} title="Invite">
      <Formik initialValues={{}} onSubmit={jest.fn()}>
        <SubmitButton label="Send" />
      </Formik>
    </Sheet>,
    { isOffline: true },
  );

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});
