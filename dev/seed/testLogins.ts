export const TEST_PASSWORD = 'doorstep123';

export interface TestLogin {
  displayName: string;
  username: string;
  email: string;
  description: string;
}

function createTestLogin(displayName: string, description: string): TestLogin {
  const username = displayName.toLowerCase().replace(' ', '.');
  return {displayName, username, email: `${username}@example.com`, description};
}

export const TEST_LOGINS = {
  hourly: createTestLogin('Maria Lopez', 'Hourly, with a visit due now'),
  liveIn: createTestLogin('Grace Okafor', 'Live-in, with two clients'),
  withoutVisits: createTestLogin('Sam Rivera', 'No visits'),
  deactivated: createTestLogin('Dana Brooks', 'Deactivated'),
  secondAgency: createTestLogin('James Carter', 'Agency forbids unscheduled visits'),
};
