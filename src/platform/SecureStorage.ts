import type { KeyValueStorage } from './KeyValueStorage';

/**
 * Encrypted storage. Keys contain only letters, digits, ".", "-" and "_".
 * A rejected `getItem` means "retry later", never "absent".
 */
export type SecureStorage = KeyValueStorage;
