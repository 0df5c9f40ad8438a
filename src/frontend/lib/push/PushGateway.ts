export type PushGateway = {
  /** True if the user allows notifications. */
  requestPermission: () => Promise<boolean>;
  getToken: () => Promise<string | null>;
  /** Turns alerts on for 1 to 25 of Seoul's districts. */
  subscribe: (districts: string[]) => Promise<void>;
  unsubscribe: () => Promise<void>;
  /** Calls back with the district of each alert tapped. Returns a way to stop. */
  onReceive: (handler: (district: string) => void) => () => void;
};
