export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationProvider {
  /** Prompts only if the user has not decided yet. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  getCoarsePosition(): Promise<Coordinates>;
}
