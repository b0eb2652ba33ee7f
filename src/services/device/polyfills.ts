// crypto.getRandomValues, for event ids, encryption keys and nonces.
import 'react-native-get-random-values';
// TextDecoder, for decrypted records.
import 'fast-text-encoding';
