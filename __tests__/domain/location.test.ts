import {assessLocation, calculateDistanceM} from '../../domain/location';
import {buildAgency, buildClient, buildFix} from '../support/factories';

const agency = buildAgency();
const client = buildClient();

it('measures a thousandth of a degree of latitude as 111 m', () => {
  expect(calculateDistanceM({lat: 42, lng: -73}, {lat: 42.001, lng: -73})).toBe(111);
});

it('measures the short way across the antimeridian', () => {
  expect(calculateDistanceM({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995})).toBe(111);
});

it.each([
  [150, 100, []],
  [151, 100, ['outside_geofence']],
  [150, 101, ['low_accuracy']],
])(
  'case 15: gives a fix at %i m with accuracy %i m the codes %j',
  (distanceM, accuracyM, exceptionCodes) => {
    expect(assessLocation(buildFix(distanceM, accuracyM), client, agency)).toEqual({
      distanceM,
      exceptionCodes,
    });
  },
);

it('case 11: gives no distance without a fix', () => {
  expect(assessLocation(null, client, agency)).toEqual({
    distanceM: null,
    exceptionCodes: ['location_unavailable'],
  });
});

it.each([
  ['missing', {lat: null, lng: null}],
  ['(0, 0)', {lat: 0, lng: 0}],
])('gives no distance when the client coordinates are %s', (_, coordinates) => {
  expect(assessLocation(buildFix(), buildClient(coordinates), agency)).toEqual({
    distanceM: null,
    exceptionCodes: ['client_location_missing'],
  });
});

it('flags a mock location at the home', () => {
  const fix = {...buildFix(), isMockLocation: true};

  expect(assessLocation(fix, client, agency).exceptionCodes).toEqual(['mock_location']);
});
