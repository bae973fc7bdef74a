import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {ScrollView, TextInput, View} from 'react-native';
import {Field} from './Field';
import {FormScrollView} from './FormScrollView';

const FIELD_TOP = 400;
const FIELD_HEIGHT = 100;
const FIELD_MARGIN = 12;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function renderForm() {
  scrollTo.mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_, onSuccess) =>
      onSuccess(0, FIELD_TOP, 300, FIELD_HEIGHT),
    );
  const fieldRef = createRef();
  render(
    <FormScrollView>
      <Field ref={fieldRef} label="Note">
        <TextInput aria-label="Note" />
      </Field>
    </FormScrollView>,
  );
  return fieldRef;
}

function emitScrollViewEvent(name, nativeEvent = {}) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), name, {nativeEvent});
}

const setViewportHeight = height =>
  emitScrollViewEvent('layout', {layout: {height}});
const focusField = () => fireEvent(screen.getByLabelText('Note'), 'focus');

test('a focused field that is visible stays put', () => {
  renderForm();
  setViewportHeight(600);

  focusField();

  expect(scrollTo).toHaveBeenLastCalledWith({y: 0});
});

test('the focused field stays above the opening keyboard', () => {
  renderForm();
  setViewportHeight(600);
  focusField();

  setViewportHeight(300);

  expect(scrollTo).toHaveBeenLastCalledWith({
    y: FIELD_TOP + FIELD_HEIGHT + FIELD_MARGIN - 300,
  });
});

test('a field taller than the viewport shows its top', () => {
  renderForm();
  setViewportHeight(80);

  focusField();

  expect(scrollTo).toHaveBeenLastCalledWith({y: FIELD_TOP - FIELD_MARGIN});
});

test('an invalid field above the viewport is scrolled into view', () => {
  const fieldRef = renderForm();
  setViewportHeight(300);
  emitScrollViewEvent('scroll', {contentOffset: {y: 900}});

  fieldRef.current.focus();

  expect(scrollTo).toHaveBeenLastCalledWith({y: FIELD_TOP - FIELD_MARGIN});
});

test('a focus before the first layout does not scroll', () => {
  renderForm();

  focusField();

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a manual scroll releases the focused field', () => {
  renderForm();
  setViewportHeight(600);
  focusField();
  emitScrollViewEvent('scrollBeginDrag');
  scrollTo.mockClear();

  setViewportHeight(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
