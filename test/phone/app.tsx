import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';
import { App } from '@/app/App';
import { SystemDateField } from '@/components/shared/SystemDateField';
import { shareFile } from '@/services/sharing';
import { keyIds } from '../support/keys';

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

export const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Starts the app as the release entry does. */
export async function launch(standIns) {
  render(<App shareFile={shareFile} DateField={SystemDateField} {...standIns} />);
  await screen.findByTestId('new-calculation');
}

export const see = (id) => screen.getByTestId(id);

export async function tap(...ids) {
  for (const id of ids) {
    fireEvent.press(typeof id === 'string' ? see(id) : id, { nativeEvent: { pageX: 0, pageY: 0 } });
    await wait(250);
  }
}

export function keys(text) {
  for (const id of keyIds(text)) {
    act(() => getByGestureTestId(id).handlers.onTouchesDown());
    act(() => getByGestureTestId(id).handlers.onTouchesUp());
  }
}
