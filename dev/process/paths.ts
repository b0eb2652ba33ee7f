import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const LOG_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/logs');
