import * as z from 'zod';
import {DEFAULT_HOME} from '../standIns/locationFixes';

export const LOCATION_SCENARIOS = [
  'at_home',
  'far_away',
  'inaccurate',
  'timeout',
  'denied',
  'approximate_only',
  'services_off',
  'coordinates',
] as const;
export type LocationScenario = (typeof LOCATION_SCENARIOS)[number];

const previewQuerySchema = z.strictObject({
  location: z.enum(LOCATION_SCENARIOS).default('at_home'),
  /** `lat`, `lng` and `accuracyM` apply to the scenario `coordinates`. */
  lat: z.coerce.number().default(DEFAULT_HOME.lat),
  lng: z.coerce.number().default(DEFAULT_HOME.lng),
  accuracyM: z.coerce.number().default(20),
  permissionDelayMs: z.coerce.number().default(0),
  fixDelayMs: z.coerce.number().default(600),
  isAirplaneModeOn: z.stringbool().default(false),
  clockOffsetMs: z.coerce.number().default(0),
  isFailingStorageWrites: z.stringbool().default(false),
  isFailingKeychain: z.stringbool().default(false),
  /** 2 approximates the phone's 200% text size. This and the insets apply at page load only. */
  textScale: z.coerce.number().positive().default(1),
  insetTop: z.coerce.number().default(47),
  insetBottom: z.coerce.number().default(34),
});
export type PreviewSettings = z.infer<typeof previewQuerySchema>;

export function parsePreviewSettings(query: string): PreviewSettings {
  return previewQuerySchema.parse(Object.fromEntries(new URLSearchParams(query)));
}

/** Returns the path of the page that shows the app alone and starts with `settings`. */
export function getAppPath(settings: Partial<PreviewSettings> = {}): string {
  const parameters = Object.entries(settings).map(([name, value]) => [name, String(value)]);
  return `/app/index.html?${new URLSearchParams(parameters)}`;
}
