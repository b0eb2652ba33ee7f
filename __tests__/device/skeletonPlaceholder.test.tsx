import {fireEvent, render, screen} from '@testing-library/react-native';
import {StyleSheet, View} from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

it('stretches the shimmer over the height of the patched skeleton', () => {
  render(
    <SkeletonPlaceholder>
      <View />
    </SkeletonPlaceholder>,
  );

  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {width: 300, height: 80}}});

  const shimmer = screen.UNSAFE_getByType('LinearGradient');
  expect(StyleSheet.flatten(shimmer.props.style)).toMatchObject({top: 0, bottom: 0});
});
