import {Children, cloneElement, isValidElement, type ReactElement, type ReactNode} from 'react';
import type {ViewProps} from 'react-native';
import type {SkeletonProps} from '../../../src/services/appServices';

function fillShapes(nodes: ReactNode, backgroundColor: string): ReactNode {
  return Children.map(nodes, node => {
    if (!isValidElement<ViewProps>(node)) {
      return node;
    }
    const {children, style} = node.props;
    return children
      ? cloneElement(node, {children: fillShapes(children, backgroundColor)})
      : cloneElement(node, {style: [style, {backgroundColor}]});
  });
}

/** Draws the shapes of react-native-skeleton-placeholder, which does not load in a browser. */
export function StaticSkeleton({children, backgroundColor}: SkeletonProps): ReactElement {
  return <>{fillShapes(children, backgroundColor)}</>;
}
