import type { LibraryItem } from '@fingerpost/domain/records/library';

export interface CatalogueGateway {
  /** Rejects with a `GatewayError`. No hits is an empty array. */
  search(query: string): Promise<LibraryItem[]>;
}
