import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../ErrorBoundary';

test('a crashed screen offers a way back', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldCrash = true;
  function Screen() {
    if (shouldCrash) {
      throw new Error('Render failed');
    }
    return <Text>Home</Text>;
  }
  render(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );
  shouldCrash = false;

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
