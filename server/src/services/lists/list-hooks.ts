import type { Transaction } from '../../db/executor';
import type { ServiceContext } from '../context';

/** The behavior that one list adds to the generic staff edits. A hook throws to reject the edit. */
export interface ListHooks<Item> {
  /** Returns the values to store. `previous` is the locked record, or null for a create. */
  beforeSave?(
    context: ServiceContext,
    transaction: Transaction,
    values: Partial<Item>,
    previous: Item | null,
  ): Promise<Partial<Item>>;
  afterSave?(
    context: ServiceContext,
    transaction: Transaction,
    record: Item,
    previous: Item | null,
  ): Promise<void>;
  beforeDelete?(context: ServiceContext, transaction: Transaction, record: Item): Promise<void>;
}
