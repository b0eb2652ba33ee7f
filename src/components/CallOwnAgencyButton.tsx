import type {ReactElement} from 'react';
import {useRecords} from '../hooks/useSession';
import {CallAgencyButton} from './CallAgencyButton';

/** "Call agency" for the signed-in caregiver's agency. */
export function CallOwnAgencyButton(): ReactElement {
  return <CallAgencyButton phoneNumber={useRecords(records => records.agency.phoneNumber)} />;
}
