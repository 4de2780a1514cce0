import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../test/render';
import { QuantityStepper } from './QuantityStepper';

function Stepper({ initialQty = 5, ...props }) {
  const [qty, setQty] = useState(initialQty);
  return <QuantityStepper value={qty} onChange={setQty} {...props} />;
}

const getInput = () => screen.getByLabelText('Quantity');

test('steps up by one', async () => {
  await renderComponent(<Stepper />);

  await userEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));

  expect(getInput()).toHaveDisplayValue('6');
});

test('limits a typed quantity to max and reports it', async () => {
  const onExceedMax = jest.fn();
  await renderComponent(<Stepper max={36} onExceedMax={onExceedMax} />);

  fireEvent.changeText(getInput(), '500');

  expect(getInput()).toHaveDisplayValue('36');
  expect(onExceedMax).toHaveBeenCalledTimes(1);
});

test.each(['', '0', '1.5'])('restores the quantity when the input is left as "%s"', async (text) => {
  await renderComponent(<Stepper />);

  fireEvent.changeText(getInput(), text);
  fireEvent(getInput(), 'blur');

  expect(getInput()).toHaveDisplayValue('5');
});

test('offers removal at quantity 1', async () => {
  const onRemove = jest.fn();
  await renderComponent(<Stepper initialQty={1} onRemove={onRemove} />);

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(onRemove).toHaveBeenCalled();
});
