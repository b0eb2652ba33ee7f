import {idSchema} from '../../domain/fields';
import {credentialsSchema} from '../../domain/login';
import {agencySchema, clientSchema, visitSchema} from '../../domain/records';
import {buildAgency, buildClient, buildVisit} from '../support/factories';

describe('console records', () => {
  it('applies the default limits to an agency without them', () => {
    const document = buildAgency({
      geofenceMeters: undefined,
      minAccuracyMeters: undefined,
      subscriptionActive: undefined,
    });

    expect(agencySchema.parse(document)).toMatchObject({
      geofenceMeters: 150,
      minAccuracyMeters: 100,
      subscriptionActive: true,
    });
  });

  it('refuses an unknown timezone', () => {
    expect(agencySchema.safeParse(buildAgency({timezone: 'Eastern'})).success).toBe(false);
  });

  it('reads a Firestore Timestamp as whole milliseconds', () => {
    const document = {...buildVisit(), scheduledStart: {toMillis: () => 1799676000000.75}};

    expect(visitSchema.parse(document).scheduledStart).toBe(1799676000000);
  });

  it('reads a missing nullable field as null', () => {
    expect(visitSchema.parse(buildVisit({clockInId: undefined})).clockInId).toBeNull();
  });

  it('ignores an unknown field', () => {
    expect(visitSchema.parse({...buildVisit(), billingCode: 'U1'})).toEqual(buildVisit());
  });

  it('keeps a client whose latitude is out of range', () => {
    expect(clientSchema.parse(buildClient({lat: 91})).lat).toBeNull();
  });

  it.each(['', 'a/b', '.', '..', '__name__', 'x'.repeat(129)])('refuses the id "%s"', id => {
    expect(idSchema.safeParse(id).success).toBe(false);
  });
});

describe('credentials', () => {
  it.each([
    [' Maria.Lopez ', 'maria.lopez'],
    ['MARIA@Example.com ', 'maria@example.com'],
  ])('case 18: reads the login "%s" as "%s"', (login, expectedLogin) => {
    expect(credentialsSchema.parse({login, password: 'secret'}).login).toBe(expectedLogin);
  });

  it('case 18: never trims the password', () => {
    expect(credentialsSchema.parse({login: 'maria', password: ' secret '}).password).toBe(
      ' secret ',
    );
  });

  it.each([
    ['a blank login', {login: '  ', password: 'secret'}, 'required'],
    ['a login of 255 characters', {login: 'm'.repeat(255), password: 'secret'}, 'too_long'],
    ['a password of 4,097 characters', {login: 'maria', password: 'p'.repeat(4097)}, 'too_long'],
  ])('refuses %s', (_, credentials, expectedMessage) => {
    expect(credentialsSchema.safeParse(credentials).error.issues).toMatchObject([
      {message: expectedMessage},
    ]);
  });
});
