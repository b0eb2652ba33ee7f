import type {LocationFix} from '../../../domain/location';

export const LOCATION_TIMEOUT_MS = 20_000;

export type LocationProblem = 'denied' | 'approximate_only' | 'services_off' | 'timeout';

export type LocationResult =
  {status: 'located'; fix: LocationFix} | {status: 'failed'; problem: LocationProblem};

export interface LocationService {
  /** Prompts for foreground permission if necessary. Resolves to null when a fix may be taken. */
  requestPermission(): Promise<LocationProblem | null>;
  /**
   * Takes the first fresh fix that meets `targetAccuracyM`, or else the best one within
   * LOCATION_TIMEOUT_MS. Aborting `signal` releases the location provider at once and resolves with
   * the problem `timeout`.
   */
  getFix(signal: AbortSignal, targetAccuracyM: number): Promise<LocationResult>;
  /** Opens the system settings page on which `problem` can be corrected. */
  openSettings(problem: LocationProblem): Promise<void>;
}

export interface KeychainService {
  /** Resolves to null only when no key exists. Rejects when the keychain cannot be read. */
  getEncryptionKey(): Promise<string | null>;
  setEncryptionKey(hexKey: string): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. `setMany` and `removeMany` are atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface HapticsService {
  signalSuccess(): void;
}

export type Unsubscribe = () => void;

export interface NetworkService {
  /** Calls `listener` when the phone regains a connection or changes to another network. */
  onReconnect(listener: () => void): Unsubscribe;
}

export interface PushService {
  register(): Promise<void>;
  onMessage(listener: () => void): Unsubscribe;
}

export interface Clock {
  /** The phone's wall clock in epoch milliseconds. The user can move it in either direction. */
  getTime(): number;
}

export interface DeviceServices {
  location: LocationService;
  keychain: KeychainService;
  storage: KeyValueStorage;
  haptics: HapticsService;
  network: NetworkService;
  clock: Clock;
  push?: PushService;
}
