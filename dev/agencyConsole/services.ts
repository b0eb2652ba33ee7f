/** The HCPCS codes under which Medicaid pays for home care. */
export const SERVICE_NAMES: Record<string, string> = {
  T1019: 'Personal care',
  S5125: 'Attendant care',
  S5130: 'Homemaker',
  S5150: 'Respite care',
  T1020: 'Personal care, per day',
};

export const DEFAULT_SERVICE_CODE = 'T1019';
