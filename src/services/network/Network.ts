export interface Network {
  isOffline(): Promise<boolean>;
}
