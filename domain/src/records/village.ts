import type { MultiPolygon } from 'geojson';
import type { OffsetPeriod } from '../time/zone-offset';
import type { Coordinates } from './common';

/** The options that staff edit in the app, as opposed to the server's environment settings. */
export interface CouncilOptions {
  cleanup_items: string[];
  cleanup_exclusions: string;
  cleanup_instructions: string;
  retention_months: number | null;
  version: number;
}

export type LibraryAccess = { mode: 'search' } | { mode: 'link'; search_url: string } | { mode: 'none' };

export interface Village extends CouncilOptions {
  name: string;
  council_name: string;
  public_url: string;
  time_zone: string;
  /** The offsets of `time_zone`. Hermes cannot derive them without a large polyfill, and a browser takes long to. */
  utc_offsets: OffsetPeriod[];
  centre: Coordinates;
  boundary: MultiPolygon | null;
  map_tile_url: string | null;
  map_attribution: string | null;
  library: LibraryAccess;
  /** False without a push relay, when every message goes by email. */
  has_push: boolean;
}
