import type { ReactTestInstance } from 'react-test-renderer';

/** The `elements` that render during `action`: their props object is replaced. */
export function listRerendered(
  elements: ReactTestInstance[],
  action: () => void,
) {
  const previousProps = elements.map(element => element.props);
  action();
  return elements.filter(
    (element, index) => element.props !== previousProps[index],
  );
}
