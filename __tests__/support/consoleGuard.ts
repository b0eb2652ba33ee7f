import {format} from 'node:util';

/** Airplane mode and closing the app both abandon requests, which the app logs. */
const ABANDONED_REQUEST_PATTERN = /: error=unreachable$/;

let messages: string[] = [];
let allowedPatterns: RegExp[] = [];

/** Declares a console message that the current test provokes on purpose. */
export function allowConsoleMessage(pattern: RegExp) {
  allowedPatterns.push(pattern);
}

export function captureConsole() {
  messages = [];
  allowedPatterns = [ABANDONED_REQUEST_PATTERN];
  for (const method of ['info', 'warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => messages.push(format(...args)));
  }
}

export function listUnexpectedConsoleMessages() {
  return messages.filter(message => !allowedPatterns.some(pattern => pattern.test(message)));
}
