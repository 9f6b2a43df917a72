import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FormScroll, returnKeyOf } from '.';

test('a field that the keyboard would cover is scrolled into view, until it is left', () => {
  const { scrollTo } = ScrollView.prototype;
  const target = { measureLayout: (_content, found) => found(0, 500, 300, 48) };
  render(
    <FormScroll>
      <TextInput aria-label="Note" />
    </FormScroll>,
  );
  const send = (event, details) => fireEvent(screen.getByLabelText('Note'), event, details);
  const resize = (height) => send('layout', { nativeEvent: { layout: { height } } });

  resize(700);
  send('focus', { target });
  expect(scrollTo).not.toHaveBeenCalled();

  resize(400);
  expect(scrollTo.mock.calls).toEqual([[{ y: 212, animated: false }]]);

  send('blur', { target });
  resize(300);
  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test.each([
  [undefined, { submits: 0, moves: 0 }],
  ['next', { submits: 0, moves: 1 }],
  ['go', { submits: 1, moves: 0 }],
])('the return key %s does what it says', (enterKeyHint, { submits, moves }) => {
  KeyboardController.setFocusTo.mockClear();
  const props = { enterKeyHint, onSubmitEditing: jest.fn() };
  render(<TextInput aria-label="Name" {...props} {...returnKeyOf(props)} />);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(props.onSubmitEditing).toHaveBeenCalledTimes(submits);
  expect(KeyboardController.setFocusTo).toHaveBeenCalledTimes(moves);
});
