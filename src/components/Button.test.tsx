import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';

test.each(['isLoading', 'isDisabled'])('ignores a press while %s', async (propName) => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).not.toHaveBeenCalled();
});
