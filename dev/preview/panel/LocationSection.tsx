import type {ReactElement} from 'react';
import {latitudeSchema, longitudeSchema} from '../../../domain/fields';
import {accuracySchema} from '../../../domain/location';
import {LOCATION_SCENARIOS, type LocationScenario, type PreviewSettings} from '../previewSettings';

const SCENARIO_LABELS: Record<LocationScenario, string> = {
  at_home: "At the client's home",
  far_away: '500 m away',
  inaccurate: 'Inaccurate',
  timeout: 'Timeout',
  denied: 'Denied',
  approximate_only: 'Approximate only',
  services_off: 'Location off',
  coordinates: 'Typed coordinates',
};

const COORDINATE_FIELDS = [
  {name: 'lat', label: 'Latitude', schema: latitudeSchema},
  {name: 'lng', label: 'Longitude', schema: longitudeSchema},
  {name: 'accuracyM', label: 'Accuracy (m)', schema: accuracySchema},
] as const;

interface LocationSectionProps {
  settings: PreviewSettings;
  onChange(changes: Partial<PreviewSettings>): void;
}

function CoordinateFields({settings, onChange}: LocationSectionProps): ReactElement {
  return (
    <div className="coordinates">
      {COORDINATE_FIELDS.map(({name, label, schema}) => (
        <label key={name}>
          {label}
          <input
            type="number"
            step="any"
            required
            min={schema.minValue ?? undefined}
            max={schema.maxValue ?? undefined}
            defaultValue={settings[name]}
            onChange={({target}) => {
              if (target.validity.valid) {
                onChange({[name]: target.valueAsNumber});
              }
            }}
          />
        </label>
      ))}
    </div>
  );
}

export function LocationSection({settings, onChange}: LocationSectionProps): ReactElement {
  return (
    <section>
      <h2>Location</h2>
      <div className="row" role="radiogroup" aria-label="Location">
        {LOCATION_SCENARIOS.map(scenario => (
          <label key={scenario} className="choice">
            <input
              type="radio"
              name="location"
              checked={settings.location === scenario}
              onChange={() => onChange({location: scenario})}
            />
            {SCENARIO_LABELS[scenario]}
          </label>
        ))}
      </div>
      {settings.location === 'coordinates' && (
        <CoordinateFields settings={settings} onChange={onChange} />
      )}
    </section>
  );
}
