import {FIREBASE_API_KEY, FIREBASE_PROJECT_ID} from '@env';

/** The release's Firebase project. Bundling this file fails if either variable is missing or empty. */
export const FIREBASE_OPTIONS = {apiKey: FIREBASE_API_KEY, projectId: FIREBASE_PROJECT_ID};
