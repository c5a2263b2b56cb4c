import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Text } from 'react-native';

import { createApplication } from '../../../src/application';
import { PhoneRoot } from '../../../src/phone/phone-root';
import { startApplication } from '../../../src/phone/start-application';
import { Root } from '../../../src/root';
import { createFakeServices } from '../../support/fake-services';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('../../../src/root', () => ({ Root: jest.fn() }));

beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

describe('a start without the native module', () => {
  beforeEach(() => renderAsync(<PhoneRoot startup={startApplication()} />));

  test('shows a message with its cause', () => {
    expect(screen.getByText('The app could not start')).toBeOnTheScreen();
    expect(screen.getByText(/Cannot find native module 'Webcast'/)).toBeOnTheScreen();
  });

  test('reloads the app on Try again', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(reloadAppAsync).toHaveBeenCalled();
  });
});

test('a render error in the root is caught, and the root can be shown again', async () => {
  const application = await createApplication(await createFakeServices());
  jest.mocked(Root).mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderAsync(<PhoneRoot startup={Promise.resolve({ application })} />);

  jest.mocked(Root).mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Show the screen again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
