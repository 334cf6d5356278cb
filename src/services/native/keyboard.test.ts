import { KeyboardEvents } from 'react-native-keyboard-controller';

import { keyboard } from './keyboard';

jest.mock('react-native-keyboard-controller', () => ({ KeyboardEvents: require('react-native').DeviceEventEmitter }));

describe.each(['keyboardWillShow', 'keyboardDidHide'])('%s', event => {
  it('notifies a subscriber', () => {
    const listener = jest.fn();
    keyboard.subscribe(listener);

    KeyboardEvents.emit(event);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not notify a listener that has unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = keyboard.subscribe(listener);
    unsubscribe();

    KeyboardEvents.emit(event);

    expect(listener).not.toHaveBeenCalled();
  });
});
