import type { ComponentType, ReactNode } from 'react';

/** The keychain on iOS, the keystore on Android. Values never leave the phone. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

export interface KeyDerivation {
  /** 16 random bytes, in hexadecimal. */
  createSalt(): string;
  /** PBKDF2-HMAC-SHA256 of the UTF-8 `secret` and `salt`: 32 bytes, in hexadecimal. */
  deriveKey(secret: string, salt: string, iterationCount: number): Promise<string>;
}

export interface Biometrics {
  /** True when a fingerprint or face is enrolled. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the prompt is cancelled or fails. */
  authenticate(prompt: { title: string; cancelLabel: string }): Promise<boolean>;
}

/** The phone's own PIN, pattern or passcode. */
export interface ScreenLock {
  isEnabled(): Promise<boolean>;
  /** Resolves to false when the prompt is cancelled or fails. */
  authenticate(reason: string): Promise<boolean>;
}

export interface AppSwitcher {
  /** On Android this also blocks screenshots, since one window flag controls both. */
  setContentHidden(isHidden: boolean): Promise<void>;
}

export interface SecurityPorts {
  secrets: SecretStore;
  keyDerivation: KeyDerivation;
  biometrics: Biometrics;
  screenLock: ScreenLock;
  appSwitcher: AppSwitcher;
  /** Draws its children above everything in the app's window, an open system sheet included. */
  WindowOverlay: ComponentType<{ children: ReactNode }>;
}
