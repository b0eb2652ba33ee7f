import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE_MS} from '../../domain/calendar';
import type {LocationFix} from '../../domain/location';
import type {LocationResult, LocationService} from '../services/device/types';
import {logError} from '../services/logger';
import {useRuntime} from './useRuntime';
import {useRecords} from './useSession';

const MAX_RESULT_AGE_MS = 2 * MINUTE_MS;

export type LocationState = {status: 'asking'} | {status: 'locating'} | LocationResult;

export interface LocationReading {
  state: LocationState;
  fix: LocationFix | null;
  isFinished: boolean;
  /** Whether the shown result replaced one that had become too old. */
  isRetaken: boolean;
  readLocation(): void;
  /** Returns true, and starts a new reading, when the shown result is too old to be saved. */
  retakeIfStale(): boolean;
}

async function takeFix(
  location: LocationService,
  signal: AbortSignal,
  targetAccuracyM: number,
  onPermitted: () => void,
): Promise<LocationResult> {
  try {
    const problem = await location.requestPermission();
    if (problem !== null || signal.aborted) {
      return {status: 'failed', problem: problem ?? 'timeout'};
    }
    onPermitted();
    return await location.getFix(signal, targetAccuracyM);
  } catch (error) {
    logError('Cannot read location', error);
    return {status: 'failed', problem: 'timeout'};
  }
}

/** Takes one fix on mount, and another after each return from the background. */
export function useLocationFix(): LocationReading {
  const {location, clock} = useRuntime().device;
  const targetAccuracyM = useRecords(records => records.agency.minAccuracyMeters);
  const [state, setState] = useState<LocationState>({status: 'asking'});
  const [isRetaken, setIsRetaken] = useState(false);
  const abortController = useRef<AbortController | null>(null);
  const isAsking = useRef(true);
  const resultTime = useRef(0);

  const startReading = useCallback(async (): Promise<void> => {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    isAsking.current = true;
    setState({status: 'asking'});
    const result = await takeFix(location, signal, targetAccuracyM, () => {
      isAsking.current = false;
      setState({status: 'locating'});
    });
    if (!signal.aborted) {
      isAsking.current = false;
      resultTime.current = clock.getTime();
      setState(result);
    }
  }, [location, clock, targetAccuracyM]);

  useEffect(() => {
    let wasInterrupted = false;
    startReading();
    const subscription = AppState.addEventListener('change', appState => {
      // Android reports `background` behind its own permission dialog.
      if (appState === 'background' && !isAsking.current) {
        wasInterrupted = true;
        abortController.current?.abort();
        setState({status: 'locating'});
      } else if (appState === 'active' && wasInterrupted) {
        wasInterrupted = false;
        startReading();
      }
    });
    return () => {
      subscription.remove();
      abortController.current?.abort();
    };
  }, [startReading]);

  const isFinished = state.status === 'located' || state.status === 'failed';
  return {
    state,
    fix: state.status === 'located' ? state.fix : null,
    isFinished,
    isRetaken,
    readLocation() {
      setIsRetaken(false);
      startReading();
    },
    retakeIfStale() {
      const isStale =
        isFinished && Math.abs(clock.getTime() - resultTime.current) > MAX_RESULT_AGE_MS;
      if (isStale) {
        setIsRetaken(true);
        startReading();
      }
      return isStale;
    },
  };
}
