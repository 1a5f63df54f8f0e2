export interface BackendConfig {
  apiKey: string;
  projectId: string;
  /** The address of the `api` function, with no trailing slash. */
  apiUrl: string;
  emulators?: { host: string; authPort: number; firestorePort: number };
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: Uint8Array;
  signal: AbortSignal;
  /** Called whenever bytes are sent or received. */
  onActivity: () => void;
}

export interface HttpResponse {
  status: number;
  body: Uint8Array;
}

/** The Firebase session. Without a network, calls fail with an `AppError` of kind `offline`. */
export interface AuthSession {
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Null when nobody is signed in. */
  getIdToken(): Promise<string | null>;
  /** Writes the profile document, which is the only one that a client may write. */
  saveDisplayName(name: string): Promise<void>;
}

/** AES-256-GCM and hashing, done natively. */
export interface Cipher {
  createRandomBytes(byteCount: number): Uint8Array;
  /** Returns a random 12-byte nonce, then the ciphertext, then the 16-byte tag. */
  encrypt(key: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if the bytes, the key or the associated data differ from those of `encrypt`. */
  decrypt(key: Uint8Array, sealed: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  getHmacSha256(key: Uint8Array, bytes: Uint8Array): Promise<Uint8Array>;
}

export interface BackendPorts {
  /** Null in a build with no Firebase configuration, where only the local tools work. */
  backend: { apiUrl: string; auth: AuthSession } | null;
  /** Rejects when no response arrives or `signal` aborts; any status resolves. */
  sendHttpRequest(request: HttpRequest): Promise<HttpResponse>;
  cipher: Cipher;
  getDeviceName(): Promise<string>;
  isOnWifi(): Promise<boolean>;
}
