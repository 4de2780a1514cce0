import { renderHook } from '@testing-library/react-native';
import { useScrollToLatest } from './useScrollToLatest';

function renderList() {
  const scrollToOffset = jest.fn();
  const { result, rerender } = renderHook(useScrollToLatest, { initialProps: 30 });
  result.current.ref.current = { scrollToOffset };
  return {
    scrollToOffset,
    setRowCount: rerender,
    resizeContent: (height) => result.current.onContentSizeChange(390, height),
    scrollTo: (y) =>
      result.current.onScroll({
        nativeEvent: { contentOffset: { y }, contentSize: { height: 2000 }, layoutMeasurement: { height: 800 } },
      }),
    resizeViewport: () => result.current.onLayout(),
  };
}

test('the list moves to its end when its content grows', () => {
  const { scrollToOffset, resizeContent } = renderList();

  resizeContent(2000);

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 2000, animated: false });
});

test('the list stays in position after the user scrolls up', () => {
  const { scrollToOffset, resizeContent, scrollTo } = renderList();
  scrollTo(1200);
  scrollTo(900);

  resizeContent(2100);

  expect(scrollToOffset).not.toHaveBeenCalled();
});

test('a new row moves a list that was scrolled up to its end', () => {
  const { scrollToOffset, resizeContent, scrollTo, setRowCount } = renderList();
  scrollTo(1200);
  scrollTo(900);

  setRowCount(31);
  resizeContent(2100);

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 2100, animated: false });
});

test('a list at its end stays there when its viewport shrinks', () => {
  const { scrollToOffset, resizeContent, resizeViewport } = renderList();
  resizeContent(2000);
  scrollToOffset.mockClear();

  resizeViewport();

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 2000, animated: false });
});

test('a list follows its end again after the user scrolls back to it', () => {
  const { scrollToOffset, resizeContent, scrollTo } = renderList();
  scrollTo(1200);
  scrollTo(900);
  scrollTo(1200);

  resizeContent(2100);

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 2100, animated: false });
});
