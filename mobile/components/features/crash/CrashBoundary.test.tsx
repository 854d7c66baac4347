import * as Sentry from '@sentry/react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '@/components/ui';
import { reportCrash, startCrashReports } from '@/src/services/crash-reports';
import { renderScreen } from '@/testing';
import { CrashBoundary } from './CrashBoundary';

const fault = new Error('Broken screen');

afterEach(() => {
  jest.restoreAllMocks();
});

test('with no DSN nothing is started or reported', async () => {
  startCrashReports();
  await reportCrash(fault);
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('a crash is reported, and there is a way back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const report = jest.spyOn(require('@/src/services/crash-reports'), 'reportCrash');
  const draw = jest.fn(() => {
    throw fault;
  });
  const Fragile = () => draw();
  renderScreen(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(report).toHaveBeenCalledWith(fault);

  draw.mockImplementation(() => <Text>Home</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
