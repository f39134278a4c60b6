import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { Timeline } from '../../src/pages/Chat/Timeline';

const rowsTo = (last) =>
  Array.from({ length: last }, (_, index) => ({ kind: 'message', key: `row ${index + 1}` }));

test('the list starts from its newest row, and reports a new one that takes its place', async () => {
  let shown = [];
  const onNearOldest = jest.fn();
  const timeline = (rows) => (
    <Timeline
      rows={rows}
      renderRow={({ key }) => <Text>{key}</Text>}
      header={null}
      onNearOldest={onNearOldest}
      onShown={(now) => (shown = now.map(({ key }) => key))}
    />
  );
  render(timeline(rowsTo(100)));
  await waitFor(() => expect(shown[0]).toBe('row 100'));
  expect(shown).not.toContain('row 80');
  expect(onNearOldest).not.toHaveBeenCalled();

  screen.rerender(timeline(rowsTo(101)));
  await waitFor(() => expect(shown[0]).toBe('row 101'));

  const { onScroll, maintainVisibleContentPosition } = screen.UNSAFE_getByType(ScrollView).props;
  expect(maintainVisibleContentPosition).toMatchObject({ autoscrollToTopThreshold: 48 });
  await act(async () => onScroll({ nativeEvent: { contentOffset: { x: 0, y: 99_999 } } }));
  await waitFor(() => expect(onNearOldest).toHaveBeenCalled());
});
