import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
  type DocumentSnapshot,
} from 'firebase/firestore/lite';
import {httpsCallable} from 'firebase/functions';
import type {Backend, RawDocument} from '../backend';
import type {FirebaseClients} from './clients';
import {translateErrors} from './errors';

function readSnapshot(snapshot: DocumentSnapshot): RawDocument {
  return {...snapshot.data(), id: snapshot.id};
}

export function createFirebaseBackend({auth, firestore, functions}: FirebaseClients): Backend {
  const callResolveLogin = httpsCallable<{username: string; password: string}, {email: string}>(
    functions,
    'resolveLogin',
  );

  return {
    waitForAuth: () => translateErrors(() => auth.authStateReady()),
    getUserId: () => auth.currentUser?.uid ?? null,
    onUserChanged: listener => onAuthStateChanged(auth, listener),

    resolveLogin: (username, password) =>
      translateErrors(async () => {
        const response = await callResolveLogin({username, password});
        return response.data.email;
      }),
    signIn: (email, password) =>
      translateErrors(async () => {
        const credential = await signInWithEmailAndPassword(auth, email, password);
        return credential.user.uid;
      }),
    signOut: () => translateErrors(() => signOut(auth)),
    sendPasswordReset: email => translateErrors(() => sendPasswordResetEmail(auth, email)),
    getCaregiverIdClaim: ({forceRefresh}) =>
      translateErrors(async () => {
        const token = await auth.currentUser?.getIdTokenResult(forceRefresh);
        const caregiverId = token?.claims.caregiverId;
        return typeof caregiverId === 'string' ? caregiverId : null;
      }),

    getDocument: (collectionName, id) =>
      translateErrors(async () => {
        const snapshot = await getDoc(doc(firestore, collectionName, id));
        return snapshot.exists() ? readSnapshot(snapshot) : null;
      }),
    queryDocuments: ({collection: collectionName, filters}) =>
      translateErrors(async () => {
        const constraints = filters.map(filter => where(...filter));
        const snapshot = await getDocs(
          query(collection(firestore, collectionName), ...constraints),
        );
        return snapshot.docs.map(readSnapshot);
      }),
    createDocument: (collectionName, id, fields) =>
      translateErrors(() => setDoc(doc(firestore, collectionName, id), fields)),
  };
}
