import { screen, userEvent } from '@testing-library/react-native';

/**
 * Taps the topmost control of that name, once it is there. Unlike `fireEvent.press` it does not wait, outside
 * `act`, for what the tap started: as on a phone, that shows on the screen later.
 */
export const press = async (name, role = 'button') =>
  userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
