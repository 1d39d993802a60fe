import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '../../test/renderApp';
import { ErrorBoundary } from './ErrorBoundary';

describe('ErrorBoundary', () => {
  it('renders its children again on Back to Phasewell', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const Child = jest.fn(() => {
      throw new Error('Render failed');
    });
    render(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
    );
    Child.mockImplementation(() => <Text>Today</Text>);
    await pressButton('Back to Phasewell');

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });
});
