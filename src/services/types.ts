import type { Coordinates, Place, PlaceDetails } from '@/lib/place';
import type { SelectedZoneRules } from '@/lib/timezone';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` each time the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Colours the native view behind the app, which shows during a screen transition. */
  setRootBackground(color: string): void;
}

/** A write or removal may fail silently, so callers verify it with `get`. */
export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface PlaceSearch {
  search(query: string): Promise<Place[]>;
}

/** Gives `details` a new id and the current time as `addedAt`. */
export type PlaceFactory = (details: PlaceDetails, source: Place['source']) => Place;

export type PositionFailure = 'denied' | 'blocked' | 'servicesOff' | 'timeout' | 'error';

export type PositionResult =
  { kind: 'position'; coordinates: Coordinates } | { kind: 'failure'; reason: PositionFailure };

/** `name` and `region` are non-empty after `normalizeLabel`; `countryCode` is ISO 3166 alpha-2. */
export interface Address {
  name: string | null;
  region: string | null;
  countryCode: string | null;
}

/** `requestPosition` and `reverseGeocode` never reject, and settle as soon as `signal` aborts. */
export interface DeviceLocation {
  /** Asks for when-in-use permission, then for a fix. `blocked` is a denial with no new prompt. */
  requestPosition(signal: AbortSignal): Promise<PositionResult>;
  reverseGeocode(coordinates: Coordinates, signal: AbortSignal): Promise<Address | null>;
  openSettings(): Promise<void>;
}

export interface IpLocator {
  /** `network` calls the configured HTTPS service; `timeZone` sends nothing. */
  readonly method: 'network' | 'timeZone';
  /** Resolves to null on a timeout, an error, an unusable reply or an abort. Never rejects. */
  locate(signal?: AbortSignal): Promise<Coordinates | null>;
}

export interface Connectivity {
  /** Calls `listener` with the current state once it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceSettings {
  /** ISO 3166 alpha-2 code of the device's region setting. */
  regionCode: string | null;
  use24h: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  timeZone: string | null;
}

export interface Localization {
  /** Reads the device's current values; nothing is cached. */
  readSettings(): DeviceSettings;
}

/** Every outside dependency of the app. An entry point passes one instance to `App`. */
export interface Services {
  appVersion: string;
  clock: Clock;
  lifecycle: AppLifecycle;
  zoneRules: SelectedZoneRules;
  secureStorage: KeyValueStorage;
  plainStorage: KeyValueStorage;
  createPlace: PlaceFactory;
  placeSearch: PlaceSearch;
  deviceLocation: DeviceLocation;
  ipLocator: IpLocator;
  connectivity: Connectivity;
  localization: Localization;
}
