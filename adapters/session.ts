export interface Session {
  token: string;
  userId: string;
  /** Stored with the token so that a cold start selects its first screen without the network. */
  isOnboarded: boolean;
}

export interface SessionStorage {
  read: () => Promise<Session | null>;
  write: (session: Session | null) => Promise<void>;
}
