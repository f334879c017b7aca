import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../testing/render';
import { RangeSlider, type NumberRange } from './RangeSlider';

async function incrementThumb(thumbName: string, value: NumberRange) {
  const onChange = jest.fn();
  await renderWithProviders(
    <RangeSlider label="Minutes" min={0} max={120} step={5} value={value} onChange={onChange} />,
  );
  fireEvent(screen.getByRole('slider', { name: thumbName }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  return onChange;
}

test('a screen reader moves a thumb by one step', async () => {
  expect(await incrementThumb('Minutes, from', [60, 85])).toHaveBeenCalledWith([65, 85]);
});

test('a thumb stops at max', async () => {
  expect(await incrementThumb('Minutes, to', [60, 120])).toHaveBeenCalledWith([60, 120]);
});

test('the range stays ordered when the thumbs cross', async () => {
  expect(await incrementThumb('Minutes, from', [60, 60])).toHaveBeenCalledWith([60, 65]);
});
