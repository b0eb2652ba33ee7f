import type {ComponentType, ReactElement} from 'react';
import type {DeviceServices} from './device/types';
import type {FirebaseClients} from './firebase/clients';

export interface SkeletonProps {
  /** Plain Views with a size and a border radius, which are drawn as loading shapes. */
  children: ReactElement;
  backgroundColor: string;
  highlightColor: string;
  /** The duration of one shimmer in milliseconds. 0 turns the animation off. */
  speed: number;
}

/** Everything that differs between the release, debug and preview entries. */
export interface AppServices extends DeviceServices {
  firebase: FirebaseClients;
  Skeleton: ComponentType<SkeletonProps>;
}
