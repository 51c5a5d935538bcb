import { render, screen } from '@testing-library/react-native';
import { ListCell } from './list-cell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 64 } } };

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell onLayout={onLayout} />);
  return { onLayout, emitLayoutEvent: screen.root.props.onLayout };
}

test('reports the layout of a mounted cell', () => {
  const { onLayout, emitLayoutEvent } = renderCell();

  emitLayoutEvent(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('drops a layout event that arrives after the cell is unmounted', () => {
  const { onLayout, emitLayoutEvent } = renderCell();
  screen.unmount();

  emitLayoutEvent(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
