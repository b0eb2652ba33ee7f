export const manual = {
  title: 'Unscheduled visit',
  introduction: 'Start a visit that is not on your schedule.',
  client: 'Client',
  chooseClient: 'Choose a client',
  clientRequired: 'Choose a client.',
  service: 'Service',
  chooseService: 'Choose a service',
  serviceRequired: 'Choose a service.',
  noService: {
    title: 'No service is approved for today',
    body: 'Ask your agency to approve a service for this client.',
  },
  noClients: {
    title: 'You have no clients yet',
    body: 'Your agency needs to assign a client to you before you can start a visit.',
  },
  turnedOff: {
    title: 'Unscheduled visits are off',
    body: 'Your agency does not allow them right now. Ask it to put this visit on your schedule.',
  },
};
